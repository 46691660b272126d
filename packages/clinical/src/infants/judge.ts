import type { Decimal } from '../amounts/index.ts';
import type { Id } from '../fields/index.ts';
import { judgeEntryMethod, plainCode, type Scan } from '../identification/index.ts';
import { ownCode } from '../labels/index.ts';
import { policy } from '../policy/index.ts';
import {
  type ChartRecord,
  combineJudgements,
  earlierVersions,
  type Fact,
  flagged,
  type Judgement,
  refused,
} from '../records/index.ts';
import { type Instant, minutesBetween } from '../time/index.ts';
import { holdsAtLeast, milkProblem, type MilkProblem } from './check-milk.ts';
import type { MilkKind } from './family.ts';
import { impossibleTime } from './milk-life.ts';
import { containerIdsOf, type MilkContainer, milkStock } from './milk-stock.ts';

interface Portion {
  containerId: Id;
  label: Scan;
  volumeMl: Decimal;
}

const messages: Record<MilkProblem, string> = {
  discarded: 'The milk had been marked as discarded.',
  expired: 'The milk had expired.',
  empty: 'More milk was taken than the container had left.',
  frozen: 'The milk was marked as still frozen.',
};

export const codeInUse = refused('code-in-use', 'Another container has this code. Label the milk again.');

function isKnown(containerId: Id, records: readonly ChartRecord[]): boolean {
  return records.some((record) => containerIdsOf(record).includes(containerId));
}

function judgeContainer(id: Id, label: Scan | null, records: readonly ChartRecord[]): Judgement {
  if (!isKnown(id, records) || (label && plainCode(label.code) !== ownCode('milk', id))) {
    return refused('wrong-milk', "The container scanned is not one of this mother's.");
  }
  return label ? judgeEntryMethod(label, 'label') : {};
}

function judgePortion({ containerId, volumeMl }: Portion, stock: MilkContainer[], at: Instant): Judgement {
  const container = stock.find(({ id }) => id === containerId);
  if (!container) return flagged('milk-withdrawn', "The milk's label had been marked as entered in error.");
  const problem = milkProblem(container, at) ?? (holdsAtLeast(container, volumeMl) ? null : 'empty');
  return problem ? flagged(`milk-${problem}`, messages[problem]) : {};
}

/** What was done to the milk afterwards does not count. What others took from it does, whenever they did. */
function judgePortions(
  motherId: Id,
  portions: Portion[],
  records: readonly ChartRecord[],
  at: Instant,
): Judgement {
  const stock = milkStock(
    motherId,
    records.filter(({ kind, occurredAt }) => kind !== 'milk-event' || occurredAt <= at),
  );
  return combineJudgements(
    ...portions.map(({ containerId, label }) => judgeContainer(containerId, label, records)),
    ...portions.map((portion) => judgePortion(portion, stock, at)),
  );
}

function judgeLabelling({ body, documentedAt }: Fact<'milk-label'>): Judgement {
  return impossibleTime(body, documentedAt)
    ? refused(
        'impossible-time',
        'Milk is expressed first, then chilled, then thawed, and none of it in the future.',
      )
    : {};
}

function judgeEvent({ body }: Fact<'milk-event'>, records: readonly ChartRecord[]): Judgement {
  const { motherId, containerId, action, label } = body;
  if (!label && action !== 'discard') return refused('no-label', "The milk's label was not scanned.");
  const container = milkStock(motherId, records).find(({ id }) => id === containerId);
  return combineJudgements(
    judgeContainer(containerId, label, records),
    action === 'freeze' && container?.storage === 'thawed'
      ? flagged('milk-refrozen', 'Thawed milk was frozen again.')
      : {},
    action === 'fortify' && container?.isFortified
      ? flagged('milk-fortified-twice', 'The milk was fortified twice.')
      : {},
  );
}

/** The volume is known only after the feeding, so the milk is judged as of its scan, if that was recent. */
function getCheckTime(checkedAt: Instant | undefined, savedAt: Instant): Instant {
  if (checkedAt === undefined || checkedAt > savedAt) return savedAt;
  return minutesBetween(checkedAt, savedAt) <= policy.milkCheckValidMinutes ? checkedAt : savedAt;
}

/** `records` are all those of the milk of the mother whom the fact names. */
export function judgeMilkFact(fact: Fact<MilkKind>, records: readonly ChartRecord[]): Judgement {
  const isNew = (fact.kind === 'milk-label' || fact.kind === 'milk-transfer') && !fact.correction;
  if (isNew && isKnown(fact.body.containerId, records)) return codeInUse;
  if (fact.kind === 'milk-label') return judgeLabelling(fact);
  if (fact.kind === 'milk-event') return judgeEvent(fact, records);
  if (fact.kind === 'milk-transfer') {
    const ids = containerIdsOf(fact);
    if (new Set(ids).size < ids.length) return refused('same-container', 'A container is named twice.');
    return judgePortions(fact.body.motherId, fact.body.sources, records, fact.documentedAt);
  }
  const { body, correction, occurredAt, documentedAt } = fact;
  if (body.source !== 'expressed') return {};
  // The user can back-date `occurredAt`, so it is not trusted for a new feeding.
  const checkTime = getCheckTime(body.checkedAt, correction ? occurredAt : documentedAt);
  return judgePortions(body.motherId, [body], records, checkTime);
}

/** A new version is judged as if the old one had not been, but keeps its container and its flags. */
export function judgeMilkCorrection(
  fact: Fact<'milk-label' | 'feeding'>,
  previous: ChartRecord,
  records: readonly ChartRecord[],
): Judgement {
  const milkOf = ({ body }: Fact): string => ('containerId' in body ? body.motherId + body.containerId : '');
  if (milkOf(fact) !== milkOf(previous)) {
    return refused(
      'other-container',
      'A correction cannot change the container. Mark it as entered in error.',
    );
  }
  if (fact.correction?.enteredInError) return {};
  const replaced = [previous, ...earlierVersions(previous, records)].map(({ id }) => id);
  const afresh = judgeMilkFact(
    fact,
    records.filter(({ id }) => !replaced.includes(id)),
  );
  // Only a volume can have been a slip of the finger.
  const kept = previous.flags.filter(({ code }) => code !== 'milk-empty');
  const newFlags = (afresh.flags ?? []).filter(({ code }) => !kept.some((flag) => flag.code === code));
  return { ...afresh, flags: [...kept, ...newFlags] };
}
