import { minutesBetween } from '@bedside/clinical/time';
import type { AuditRow } from '@bedside/contract/audit';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { useTimes } from '../../ui/format';
import { Row, Stack } from '../../ui/layout';
import { Pill } from '../../ui/pill';
import { Text } from '../../ui/text';
import { t } from './strings';

/** A shorter delay between care and upload is ordinary charting time. */
const MIN_SHOWN_DELAY_MINUTES = 5;

export function AuditCard({ row }: { row: AuditRow }): ReactNode {
  const { at, receivedAt, title, outcome, actorName, unitName, mrn, patientName, details } = row;
  const { when } = useTimes();
  const isDelayed = minutesBetween(at, receivedAt) >= MIN_SHOWN_DELAY_MINUTES;
  const subject = [patientName, mrn && t('mrn', { mrn }), unitName].filter(Boolean).join(' · ');
  const lines = [subject, ...details, isDelayed && t('received', { when: when(receivedAt) })].filter(Boolean);
  return (
    <Card role="article" aria-label={title}>
      <Stack gap="xs">
        <Row>
          <Text variant="strong" grow>
            {title}
          </Text>
          {outcome !== 'ok' && <Pill tone="caution" label={t(`outcome.${outcome}`)} />}
        </Row>
        <Text variant="label">{`${when(at)} · ${actorName}`}</Text>
        {lines.map((line, index) => (
          <Text key={index} variant="caption" color="muted">
            {line}
          </Text>
        ))}
      </Stack>
    </Card>
  );
}
