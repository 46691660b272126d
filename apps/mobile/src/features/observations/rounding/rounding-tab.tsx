import { type NextRound, nextRound, ROUTINE_ROUND } from '@bedside/clinical/observations';
import { currentRecords } from '@bedside/clinical/records';
import { minutesBetween } from '@bedside/clinical/time';
import type { Chart } from '@bedside/contract/patients';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactNode } from 'react';
import { useOpen } from '../../../shell/routes';
import { useNow } from '../../../shell/runtime-context';
import { useRecordFacts } from '../../../sync/use-queue';
import { Button } from '../../../ui/button';
import { Section } from '../../../ui/card';
import { useTimes } from '../../../ui/format';
import { Row } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Body, Footer } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { RecordList } from '../../records/record-list';
import { documentCare } from '../destinations';
import { t } from '../strings';

function RoundStatus({ round }: { round: NextRound }): ReactNode {
  const { now, when, relative } = useTimes();
  if (round.state === 'discharged') return <Notice tone="neutral" title={t('roundsEnded')} />;
  if (round.state === 'off-unit') {
    const paused = t('roundsPaused', { when: when(round.since) });
    return (
      <Notice
        tone="neutral"
        icon={DoorOpen}
        title={t('offUnitAt', { place: round.place })}
        message={paused}
      />
    );
  }
  const minutesLeft = minutesBetween(now, round.dueAt);
  const standing = Math.abs(minutesLeft) < 1 ? 'roundDueNow' : minutesLeft > 0 ? 'roundDue' : 'roundLate';
  return (
    <Notice
      tone={standing === 'roundDue' ? 'pass' : 'caution'}
      icon={Clock}
      title={t(standing, { relative: relative(round.dueAt) })}
      message={t('dueAt', { when: when(round.dueAt) })}
    />
  );
}

function RoutineRound({ chart }: { chart: Chart }): ReactNode {
  const [record, now] = [useRecordFacts(), useNow()];
  const last = currentRecords(chart.records, 'rounding').at(-1);
  // The button stays under the thumb after it has worked, where a second tap would chart a second round.
  const isJustDone = last !== undefined && minutesBetween(last.occurredAt, now) < 1;
  return (
    <Footer>
      <Text variant="caption" color="muted" center>
        {t('routineMeans')}
      </Text>
      <Button
        icon={Check}
        label={t(isJustDone ? 'roundCharted' : 'routineRound')}
        disabled={isJustDone}
        onPress={() => record({ kind: 'rounding', patientId: chart.patient.id, body: ROUTINE_ROUND })}
      />
    </Footer>
  );
}

export function RoundingTab({ chart }: { chart: Chart }): ReactNode {
  const [open, record] = [useOpen(), useRecordFacts()];
  const round = nextRound(chart);
  return (
    <>
      <Body>
        <RoundStatus round={round} />
        {round.state === 'due' && (
          <Row>
            <Button
              grow
              kind="secondary"
              label={t('detailedRound')}
              onPress={() => open(documentCare(chart, 'rounding'))}
            />
            <Button
              grow
              kind="secondary"
              label={t('offUnit')}
              onPress={() => open(documentCare(chart, 'off-unit'))}
            />
          </Row>
        )}
        {round.state === 'off-unit' && (
          <Button
            label={t('backOnUnit')}
            onPress={() =>
              record({ kind: 'whereabouts', patientId: chart.patient.id, body: { state: 'back' } })
            }
          />
        )}
        <Section title={t('history')}>
          <RecordList chart={chart} kinds={['rounding', 'whereabouts']} />
        </Section>
      </Body>
      {round.state === 'due' && <RoutineRound chart={chart} />}
    </>
  );
}
