import { type Alert, ROUNDING } from '@bedside/clinical/alerts';
import { minutesBetween } from '@bedside/clinical/time';
import type { ReactNode } from 'react';
import { useWorkingSet } from '../../sync/use-working-set';
import { type Times, useTimes } from '../../ui/format';
import { Row, Stack } from '../../ui/layout';
import { Pill } from '../../ui/pill';
import { Text } from '../../ui/text';
import { priorityLooks } from './alert-pills';
import { t } from './strings';

/** A reading that was back-dated, or waited offline, for longer than this shows its own time. */
const LATE_MINUTES = 2;

function writeState({ state, history, deadline, reach, notifiedUserIds }: Alert, times: Times): string {
  const name = t(`state.${state}`);
  const event = history.findLast(({ action }) => action === state);
  if (!event) return deadline ? `${name} · ${t('escalatesAt', { when: times.clock(deadline) })}` : name;
  const values = { state: name, when: times.when(event.at) };
  const done = event.by ? t('stateBy', { ...values, name: event.by.displayName }) : t('stateAt', values);
  if (state !== 'escalated' || reach === 'nurse') return done;
  return `${done} · ${notifiedUserIds.length > 0 ? t(`told.${reach}`) : t('toldNobody')}`;
}

/** What is wrong, how urgent it is, with whom, and who has it in hand. */
export function AlertSummary({ alert, isUnderBanner }: { alert: Alert; isUnderBanner?: boolean }): ReactNode {
  const [times, { units }] = [useTimes(), useWorkingSet()];
  const { priority, patient, observedAt, history } = alert;
  const raisedAt = history.findLast(({ action }) => action === 'raised-again')?.at ?? alert.createdAt;
  const place = patient ? t('place', patient) : units.find(({ id }) => id === alert.unitId)?.name;
  return (
    <Stack gap="xs">
      <Row wrap>
        <Pill {...priorityLooks[priority]} label={t(`priority.${priority}`)} />
        <Text variant="caption" color="muted">
          {minutesBetween(observedAt, raisedAt) > LATE_MINUTES
            ? t(alert.type === ROUNDING ? 'roundWasDue' : 'observed', { when: times.when(observedAt) })
            : times.relative(raisedAt)}
        </Text>
      </Row>
      <Text variant="heading">{alert.words}</Text>
      {!isUnderBanner && <Text variant="strong">{place}</Text>}
      <Text variant="caption" color={alert.state === 'escalated' ? 'urgent' : 'muted'}>
        {writeState(alert, times)}
      </Text>
    </Stack>
  );
}
