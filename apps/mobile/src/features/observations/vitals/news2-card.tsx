import {
  hasNews2Part,
  limitsFor,
  type News2,
  news2,
  news2Parts,
  news2Risk,
  writeNews2,
} from '@bedside/clinical/observations';
import { currentRecords } from '@bedside/clinical/records';
import type { Chart } from '@bedside/contract/patients';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../ui/card';
import { useTimes } from '../../../ui/format';
import { Row, Stack } from '../../../ui/layout';
import { Pill } from '../../../ui/pill';
import { Text } from '../../../ui/text';
import type { Ink } from '../../../ui/theme';
import { t } from '../strings';

const riskTones = { low: 'pass', single: 'caution', medium: 'urgent', high: 'urgent' } as const;
const pointInks: Ink[] = ['ink', 'caution', 'caution', 'urgent'];

function useLatestScore(chart: Chart): { score: News2; when: string } | null {
  const { zone, when } = useTimes();
  const latest = currentRecords(chart.records, 'vitals').findLast(({ body }) => hasNews2Part(body));
  const score = latest && news2(latest.body, limitsFor(chart, latest.occurredAt, zone));
  return score ? { score, when: when(latest.occurredAt) } : null;
}

export function News2Pill({ chart }: { chart: Chart }): ReactNode {
  const latest = useLatestScore(chart);
  if (!latest) return null;
  const risk = news2Risk(latest.score);
  return (
    <Pill tone={risk ? riskTones[risk] : 'neutral'} label={`${writeNews2(latest.score)} · ${latest.when}`} />
  );
}

/** The score of the latest set, with the points that each sign gave. */
export function News2Card({ chart }: { chart: Chart }): ReactNode {
  const latest = useLatestScore(chart);
  if (!latest) return null;
  const { score, when } = latest;
  const risk = news2Risk(score);
  return (
    <Card role="region" aria-label={t('row.news2')}>
      <Row wrap style={styles.spread}>
        <Text variant="heading">
          {writeNews2(score)}{' '}
          <Text variant="caption" color="muted">
            · {when}
          </Text>
        </Text>
        {risk && <Pill tone={riskTones[risk]} solid={risk === 'high'} label={t(`news2.${risk}`)} />}
      </Row>
      <Row wrap gap="xs" style={styles.spread}>
        {news2Parts.map((part) => {
          const points = score.parts[part];
          const name = t(`row.${part}`);
          return (
            <Stack
              key={part}
              gap="none"
              accessible
              role="img"
              aria-label={t('news2Part', { name, points: points ?? t('notMeasured') })}
            >
              <Text variant="heading" center color={points === null ? 'muted' : pointInks[points]}>
                {points ?? '?'}
              </Text>
              <Text variant="caption" center color="muted">
                {name}
              </Text>
            </Stack>
          );
        })}
      </Row>
      <Text variant="caption" color="muted">
        {t('news2Credit')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ spread: { justifyContent: 'space-between' } });
