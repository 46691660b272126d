import { nextRound } from '@bedside/clinical/observations';
import type { AppFeature } from '../../shell/feature';
import { AssessmentsTab } from './assessments/assessments-tab';
import { documentCare } from './destinations';
import { DocumentCareScreen } from './document-care-screen';
import { LimitsScreen } from './limits/limits-screen';
import { ProceduresTab } from './procedures/procedures-tab';
import { recordViews } from './record-views';
import { RoundingTab } from './rounding/rounding-tab';
import { t } from './strings';
import { NotNotifiedWatch } from './vitals/not-notified';
import { VitalsTab } from './vitals/vitals-tab';

export const observations: AppFeature = {
  screens: { DocumentCare: DocumentCareScreen, AlertLimits: LimitsScreen },
  chartTabs: [
    { name: 'vitals', label: t('tab.vitals'), Content: VitalsTab },
    { name: 'rounding', label: t('tab.rounding'), Content: RoundingTab },
    { name: 'assessments', label: t('tab.assessments'), Content: AssessmentsTab },
    { name: 'procedures', label: t('tab.procedures'), Content: ProceduresTab },
  ],
  tasks: (chart) => {
    const round = nextRound(chart);
    if (round.state !== 'due') return [];
    const { dueAt, alertAt: overdueAt } = round;
    const destination = documentCare(chart, 'rounding');
    return [
      { key: `round/${chart.patient.id}`, kind: 'round', title: t('round'), dueAt, overdueAt, destination },
    ];
  },
  records: recordViews,
  Listener: NotNotifiedWatch,
};
