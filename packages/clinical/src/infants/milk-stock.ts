import Big from 'big.js';
import type { Decimal } from '../amounts/index.ts';
import type { Id } from '../fields/index.ts';
import { ownCode } from '../labels/index.ts';
import { policy } from '../policy/index.ts';
import { type ChartRecord, currentRecords, type Fact } from '../records/index.ts';
import { addHours, compareInstants, earliest, type Instant } from '../time/index.ts';
import { type MilkKind, milkKinds } from './family.ts';
import { afterAction, isChilling, lifeAtLabelling, type MilkLife, mixed } from './milk-life.ts';

export interface MilkContainer extends MilkLife {
  id: Id;
  motherId: Id;
  barcode: string;
  /** What is left. */
  volumeMl: Decimal;
  /** The record that made the container. */
  origin: ChartRecord<'milk-label' | 'milk-transfer'>;
}

type Histories = Map<Id, ChartRecord<MilkKind>[]>;
/** For each container that was once seen to have expired, when it did. */
type Expiries = Map<Id, Instant>;

const END_OF_TIME: Instant = '9999-01-01T00:00:00.000Z';

export function isMilkOf(motherId: Id | null, { body }: Fact): boolean {
  return 'motherId' in body && body.motherId === motherId;
}

/** The container that a fact is about, and then any that it draws from. */
export function containerIdsOf({ body }: Fact): Id[] {
  if (!('containerId' in body)) return [];
  return [body, ...('sources' in body ? body.sources : [])].map(({ containerId }) => containerId);
}

function originOf(id: Id, histories: Histories): MilkContainer['origin'] | undefined {
  const makers = histories
    .get(id)
    ?.filter((record) => record.kind === 'milk-label' || record.kind === 'milk-transfer');
  return makers?.find(({ body }) => body.containerId === id);
}

/** Chilling counts from when it was recorded, so that backdating it revives nothing. */
function countsFrom({ body, occurredAt, documentedAt }: ChartRecord<'milk-event'>): Instant {
  return isChilling(body.action) ? documentedAt : earliest(occurredAt, documentedAt);
}

/** Tells a container's life as of a time. Null where its label, or that of any milk in it, was entered in error. */
function lifeTeller(histories: Histories, expiries: Expiries): (id: Id, until: Instant) => MilkLife | null {
  // Remembered, or milk that is split and pooled again and again would double the work each time.
  const starts = new Map<Id, MilkLife | null>();

  function startOf(id: Id): MilkLife | null {
    const origin = originOf(id, histories);
    if (!origin) return null;
    if (origin.kind === 'milk-label') return lifeAtLabelling(origin.body);
    const parts = origin.body.sources.map(({ containerId }) => lifeOf(containerId, origin.documentedAt));
    if (!parts.every((part) => part !== null)) return null;
    return parts.reduce((mix, part) => mixed(mix, part, origin.documentedAt));
  }

  function lifeOf(id: Id, until: Instant): MilkLife | null {
    if (!starts.has(id)) starts.set(id, startOf(id));
    const start = starts.get(id);
    if (!start) return null;
    const life = (histories.get(id) ?? [])
      .filter((record) => record.kind === 'milk-event')
      .filter((event) => countsFrom(event) <= until)
      .sort((a, b) => compareInstants(countsFrom(a), countsFrom(b)))
      .reduce((before, event) => afterAction(before, event.body.action, countsFrom(event)), start);
    return { ...life, expiresAt: earliest(life.expiresAt, expiries.get(id) ?? END_OF_TIME) };
  }
  return lifeOf;
}

function volumeLeft(id: Id, history: ChartRecord<MilkKind>[]): Decimal {
  const changes = history.flatMap(({ kind, body }) => {
    if (kind === 'milk-label') return [body.volumeMl];
    if (kind === 'feeding') return body.source === 'expressed' ? [`-${body.volumeMl}`] : [];
    if (kind === 'milk-event') return [];
    if (body.containerId === id) return body.sources.map(({ volumeMl }) => volumeMl);
    return body.sources.filter(({ containerId }) => containerId === id).map(({ volumeMl }) => `-${volumeMl}`);
  });
  const left = changes.reduce((sum, change) => sum.plus(change), new Big(0));
  return left.gt(0) ? left.toFixed() : '0';
}

function replay(records: readonly ChartRecord[], expiries: Expiries): MilkContainer[] {
  const histories: Histories = new Map();
  for (const record of currentRecords(records, ...milkKinds)) {
    for (const id of containerIdsOf(record)) histories.set(id, [...(histories.get(id) ?? []), record]);
  }
  const lifeOf = lifeTeller(histories, expiries);
  return [...histories].flatMap(([id, history]) => {
    const [origin, life] = [originOf(id, histories), lifeOf(id, END_OF_TIME)];
    if (!origin || !life) return [];
    const { motherId } = origin.body;
    return [
      { ...life, id, motherId, origin, barcode: ownCode('milk', id), volumeMl: volumeLeft(id, history) },
    ];
  });
}

/** One mother's containers, soonest to expire first. Whatever had expired before a correction stays expired. */
export function milkStock(motherId: Id | null, records: readonly ChartRecord[]): MilkContainer[] {
  const hers = records.filter((record) => isMilkOf(motherId, record));
  const expiries: Expiries = new Map();
  // Correcting a feeding changes only a volume.
  const correctionTimes = hers
    .filter(({ correction, kind }) => correction && kind !== 'feeding')
    .map(({ documentedAt }) => documentedAt);
  for (const at of correctionTimes.sort(compareInstants)) {
    const known = hers.filter(({ correction, documentedAt }) =>
      correction ? documentedAt < at : documentedAt <= at,
    );
    for (const { id, expiresAt } of replay(known, expiries)) if (expiresAt <= at) expiries.set(id, expiresAt);
  }
  return replay(hers, expiries).sort((a, b) => compareInstants(a.expiresAt, b.expiresAt));
}

export function isInStock({ isDiscarded, volumeMl }: MilkContainer): boolean {
  return !isDiscarded && volumeMl !== '0';
}

/** Of one mother's records, those that phones need: of milk in stock or lately handled, and of its sources. */
export function recordsStillNeeded<Kept extends ChartRecord>(records: Kept[], now: Instant): Kept[] {
  const recently = addHours(now, -policy.records.recentHours);
  const needed = new Set([
    ...replay(records, new Map())
      .filter(isInStock)
      .map(({ id }) => id),
    ...records.filter(({ documentedAt }) => documentedAt > recently).flatMap(containerIdsOf),
  ]);
  // Both ends of every transfer, since a container with half of its history would look fuller than it is.
  const transfers = records.map(containerIdsOf).filter((ids) => ids.length > 1);
  for (const id of needed) {
    for (const linked of transfers.filter((ids) => ids.includes(id)).flat()) needed.add(linked);
  }
  return records.filter((record) => containerIdsOf(record).some((id) => needed.has(id)));
}
