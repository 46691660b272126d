import {
  limitedMeasureSchema,
  limitsFor,
  measures,
  UNLIMITED,
  type VitalLimits,
} from '@bedside/clinical/observations';
import type { Chart } from '@bedside/contract/patients';
import type { ReactNode } from 'react';
import { type ScreenProps, useOpen } from '../../../shell/routes';
import { useWorkingSet } from '../../../sync/use-working-set';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { useTimes } from '../../../ui/format';
import { Row, Stack } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Body, Footer } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { PatientScreen } from '../../patients/patient-screen';
import { RecordList } from '../../records/record-list';
import { documentCare } from '../destinations';
import { t } from '../strings';
import { writeGroup, writeRange } from './wording';

export function AgeUnknownNotice({ limits }: { limits: VitalLimits }): ReactNode {
  const message = t('ageUnknownHelp', { group: t(`group.${limits.group}`) });
  return limits.isAgeUnknown && <Notice tone="caution" title={t('ageUnknown')} message={message} />;
}

function Limits({ chart }: { chart: Chart }): ReactNode {
  const [{ me }, { now, zone }, open] = [useWorkingSet(), useTimes(), useOpen()];
  const limits = limitsFor(chart, now, zone);
  return (
    <>
      <Body>
        <AgeUnknownNotice limits={limits} />
        <Card role="region" aria-label={t('limits')}>
          <Stack gap="none">
            <Text variant="heading">{writeGroup(limits)}</Text>
            <Text variant="caption" color="muted">
              {t(limits.group === 'adult' ? 'alertsOutsideOrNews2' : 'alertsOutside')}
            </Text>
          </Stack>
          {limitedMeasureSchema.options.map((measure) => (
            <Row key={measure} top>
              <Text grow>
                {measures[measure].name}{' '}
                <Text variant="caption" color="muted">
                  {measures[measure].unit}
                </Text>
              </Text>
              <Text variant="strong">{writeRange(limits.normal[measure] ?? UNLIMITED)}</Text>
            </Row>
          ))}
        </Card>
        <RecordList chart={chart} kinds={['prescribed-limits']} isWholeInChart />
      </Body>
      <Footer>
        {me.role === 'charge' ? (
          <Button label={t('prescribe')} onPress={() => open(documentCare(chart, 'limits'))} />
        ) : (
          <Text variant="caption" color="muted" center>
            {t('askCharge')}
          </Text>
        )}
      </Footer>
    </>
  );
}

export function LimitsScreen({ route: { params } }: ScreenProps<'AlertLimits'>): ReactNode {
  return (
    <PatientScreen patientId={params.patientId} title={t('limits')}>
      {(chart) => <Limits chart={chart} />}
    </PatientScreen>
  );
}
