import { canBeVouchedFor } from '@bedside/clinical/board';
import type { ChartRecord } from '@bedside/clinical/records';
import {
  type HeldFact,
  type ListedRecord,
  reviewFlaggedRecord,
  reviewHeldFact,
} from '@bedside/contract/board';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../shell/routes';
import { Card } from '../../ui/card';
import { useTimes } from '../../ui/format';
import { Row, Stack } from '../../ui/layout';
import { Pill } from '../../ui/pill';
import { Body, Header, Screen } from '../../ui/screen';
import { EmptyState, Loaded } from '../../ui/states';
import { Tabs } from '../../ui/tabs';
import { Text } from '../../ui/text';
import { RecordCard, useRecordViews } from '../records/record-card';
import { ReviewButton } from './review-button';
import { t } from './strings';
import { reviewLists, sizeOf, useReviews, useSettle } from './use-board';

function placeOf({ patient }: HeldFact | ListedRecord): string | undefined {
  return patient ? t('patientInRoom', patient) : undefined;
}

function FlaggedCard({ item }: { item: ListedRecord }): ReactNode {
  const [settle, viewOf, { record }] = [useSettle(), useRecordViews(), item];
  return (
    <RecordCard record={record} about={placeOf(item)}>
      <ReviewButton
        outcome="reviewed"
        subject={[placeOf(item), viewOf(record.kind).describe(record).title].join('\n')}
        onConfirm={(note) => settle(reviewFlaggedRecord, { recordId: record.id, note })}
      />
    </RecordCard>
  );
}

function asRecord({ fact, author, receivedAt }: HeldFact): ChartRecord {
  const delivery = { hop: 'server', syncState: 'failed', cause: null } as const;
  return { ...fact, userId: author.id, userName: author.displayName, receivedAt, flags: [], delivery };
}

function HeldCard({ item }: { item: HeldFact }): ReactNode {
  const [settle, viewOf, { when }] = [useSettle(), useRecordViews(), useTimes()];
  const { fact, digest, author, refusals } = item;
  const { title, detail } = viewOf(fact.kind).describe(asRecord(item));
  const place = placeOf(item);
  const subject = [place, title].filter(Boolean).join('\n');
  return (
    <Card role="article" aria-label={title}>
      <Stack gap="none">
        {place ? (
          <Text variant="label" color="action">
            {place}
          </Text>
        ) : null}
        <Text variant="strong">{title}</Text>
        {detail ? <Text>{detail}</Text> : null}
        <Text variant="caption" color="muted">
          {when(fact.occurredAt)} · {author.displayName}
        </Text>
      </Stack>
      <Row wrap gap="xs">
        {refusals.map(({ message }) => (
          <Pill key={message} tone="caution" icon={Hand} label={message} />
        ))}
      </Row>
      <Row wrap>
        {(canBeVouchedFor(refusals) ? (['dismiss', 'accept'] as const) : (['dismiss'] as const)).map(
          (outcome) => (
            <ReviewButton
              key={outcome}
              outcome={outcome}
              subject={subject}
              onConfirm={(note) => settle(reviewHeldFact, { factId: fact.id, digest, outcome, note })}
            />
          ),
        )}
      </Row>
    </Card>
  );
}

export function ReviewsScreen({ route, navigation }: ScreenProps<'Reviews'>): ReactNode {
  const [query, { list }] = [useReviews(), route.params];
  return (
    <Screen requiresNetwork>
      <Header title={t('reviews')} />
      <Loaded query={query}>
        {(reviews) => (
          <>
            <Tabs
              options={reviewLists.map((value) => ({
                value,
                label: t(`list.${value}`, sizeOf(reviews[value])),
              }))}
              value={list}
              onChange={(chosen) => navigation.setParams({ list: chosen })}
            />
            <Body key={list} onRefresh={query.refresh}>
              {reviews[list].length > 0 ? (
                <Text variant="caption" color="muted">
                  {t(`about.${list}`)}
                </Text>
              ) : (
                <EmptyState icon={ClipboardCheck} title={t(`empty.${list}`)} />
              )}
              {list === 'flagged' &&
                reviews.flagged.map((item) => <FlaggedCard key={item.record.id} item={item} />)}
              {list === 'held' && reviews.held.map((item) => <HeldCard key={item.digest} item={item} />)}
              {list === 'undelivered' &&
                reviews.undelivered.map((item) => (
                  <RecordCard key={item.record.id} record={item.record} about={placeOf(item)} />
                ))}
            </Body>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
