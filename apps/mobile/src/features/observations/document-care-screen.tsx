import { assessmentForms, lineOf } from '@bedside/clinical/observations';
import { type ChartRecord, type FactKind, isKind } from '@bedside/clinical/records';
import type { Chart } from '@bedside/contract/patients';
import FileLock from 'lucide-react-native/icons/file-lock';
import type { ReactNode } from 'react';
import type { Routes, ScreenProps } from '../../shell/routes';
import { useNow } from '../../shell/runtime-context';
import { EmptyState } from '../../ui/states';
import { PatientScreen } from '../patients/patient-screen';
import { NoteForm, QuestionsForm } from './assessments/assessment-forms';
import type { CareFormName } from './destinations';
import { FluidForm } from './fluids/fluid-form';
import { LimitsForm } from './limits/limits-form';
import { PlacementForm, ProcedureForm, RemovalForm } from './procedures/procedure-forms';
import { OffUnitForm, RoundForm } from './rounding/rounding-forms';
import { t } from './strings';
import { VitalsForm } from './vitals/vitals-form';

const titles: Record<CareFormName, string> = {
  vitals: t('vitals'),
  fluids: t('fluidsTitle'),
  rounding: t('round'),
  'off-unit': t('offUnit'),
  note: t('assessmentNote'),
  'head-to-toe': assessmentForms['head-to-toe'].title,
  morse: assessmentForms.morse.title,
  glasgow: assessmentForms.glasgow.title,
  performed: t('procedure'),
  placed: t('placement'),
  removed: t('removal'),
  limits: t('prescribedLimits'),
};

function Form({ chart, form, corrects, placementId }: Routes['DocumentCare'] & { chart: Chart }): ReactNode {
  const now = useNow();
  const gone = <EmptyState icon={FileLock} title={t('gone')} />;
  const corrected = chart.records.find(({ id }) => id === corrects);
  // Without its original, a correction would be saved as a second record.
  if (corrects && !corrected) return gone;
  const original = <Kind extends FactKind>(
    ...kinds: Kind[]
  ): Extract<ChartRecord, { kind: Kind }> | undefined =>
    corrected && isKind(corrected, ...kinds) ? corrected : undefined;

  switch (form) {
    case 'vitals':
      return <VitalsForm chart={chart} original={original('vitals')} />;
    case 'fluids':
      return <FluidForm chart={chart} original={original('intake', 'output')} />;
    case 'rounding':
      return <RoundForm chart={chart} original={original('rounding')} />;
    case 'off-unit':
      return <OffUnitForm chart={chart} />;
    case 'limits':
      return <LimitsForm chart={chart} original={original('prescribed-limits')} />;
    case 'performed':
      return <ProcedureForm chart={chart} original={original('procedure')} />;
    case 'placed':
      return <PlacementForm chart={chart} original={original('procedure')} />;
    case 'removed': {
      const line = placementId && lineOf(placementId, chart.records, corrected?.occurredAt ?? now);
      return line ? <RemovalForm chart={chart} original={original('procedure')} line={line} /> : gone;
    }
    case 'note':
      return <NoteForm chart={chart} original={original('assessment')} />;
    default:
      return <QuestionsForm chart={chart} original={original('assessment')} form={form} />;
  }
}

export function DocumentCareScreen({ route: { params } }: ScreenProps<'DocumentCare'>): ReactNode {
  return (
    <PatientScreen
      patientId={params.patientId}
      title={params.corrects ? t('correcting') : titles[params.form]}
    >
      {(chart) => (
        <Form key={[params.form, params.corrects, params.placementId].join()} chart={chart} {...params} />
      )}
    </PatientScreen>
  );
}
