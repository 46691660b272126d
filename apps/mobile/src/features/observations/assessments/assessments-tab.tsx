import {
  type AssessmentFormId,
  assessmentFormIds,
  assessmentForms,
  writeResult,
} from '@bedside/clinical/observations';
import { policy } from '@bedside/clinical/policy';
import { currentRecords } from '@bedside/clinical/records';
import type { Chart } from '@bedside/contract/patients';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useOpen } from '../../../shell/routes';
import { Button } from '../../../ui/button';
import { LinkCard, Section } from '../../../ui/card';
import { useTimes } from '../../../ui/format';
import { Stack } from '../../../ui/layout';
import { Body, Footer } from '../../../ui/screen';
import { RecordList } from '../../records/record-list';
import { documentCare } from '../destinations';
import { t } from '../strings';

export function AssessmentsTab({ chart }: { chart: Chart }): ReactNode {
  const [open, { when }] = [useOpen(), useTimes()];
  const assessments = currentRecords(chart.records, 'assessment');
  const lastResult = (form: AssessmentFormId): string => {
    const last = assessments.findLast(({ body }) => body.form === form);
    return last && last.body.form !== 'note'
      ? `${writeResult(last.body)} · ${when(last.occurredAt)}`
      : t('notRecently', { hours: policy.records.recentHours });
  };
  return (
    <>
      <Body>
        <Stack gap="s">
          {assessmentFormIds.map((form) => (
            <LinkCard
              key={form}
              icon={Plus}
              title={assessmentForms[form].title}
              detail={lastResult(form)}
              onPress={() => open(documentCare(chart, form))}
            />
          ))}
        </Stack>
        <Section title={t('history')}>
          <RecordList chart={chart} kinds={['assessment']} />
        </Section>
      </Body>
      <Footer>
        <Button icon={NotebookPen} label={t('addNote')} onPress={() => open(documentCare(chart, 'note'))} />
      </Footer>
    </>
  );
}
