import { policy } from '../policy/index.ts';
import type { FactBodies } from '../records/index.ts';
import { addHours, earliest, type Instant } from '../time/index.ts';
import type { MilkAction, Storage } from './facts.ts';

export interface MilkLife {
  /** Of the oldest milk in it. */
  expressedAt: Instant;
  expiresAt: Instant;
  /** Milk that has been thawed stays `thawed`, wherever it is put. */
  storage: Storage;
  isWarmed: boolean;
  isFortified: boolean;
  isDiscarded: boolean;
}

const hours = policy.milkHours;

function shorten(life: MilkLife, state: keyof typeof hours, at: Instant): MilkLife {
  return { ...life, expiresAt: earliest(life.expiresAt, addHours(at, hours[state])) };
}

function thaw(life: MilkLife, at: Instant): MilkLife {
  return { ...shorten(life, 'thawed', at), storage: 'thawed' };
}

function melt(life: MilkLife, at: Instant): MilkLife {
  return life.storage === 'frozen' ? thaw(life, at) : life;
}

export function isChilling(action: MilkAction): boolean {
  return action === 'refrigerate' || action === 'freeze';
}

/** The only step that can lengthen a life. */
function chill(life: MilkLife, storage: 'refrigerated' | 'frozen', at: Instant): MilkLife {
  if (life.storage === 'thawed') return life;
  const gainsTime = at < life.expiresAt && !life.isWarmed && !life.isFortified;
  return {
    ...life,
    storage,
    expiresAt: gainsTime ? addHours(life.expressedAt, hours[storage]) : life.expiresAt,
  };
}

/** Defined for every action in every state, since two offline phones can each do what the other rules out. */
export function afterAction(life: MilkLife, action: MilkAction, at: Instant): MilkLife {
  switch (action) {
    case 'refrigerate':
      return chill(melt(life, at), 'refrigerated', at);
    case 'freeze':
      return chill(life, 'frozen', at);
    case 'thaw':
      return thaw(life, at);
    case 'warm':
      return { ...shorten(melt(life, at), 'warmed', at), isWarmed: true };
    case 'fortify':
      return { ...shorten(melt(life, at), 'fortified', at), isFortified: true };
    case 'discard':
      return { ...life, isDiscarded: true };
  }
}

export type StorageSoFar = Pick<
  FactBodies['milk-label'],
  'expressedAt' | 'storage' | 'chilledAt' | 'thawedAt'
>;

export function lifeAtLabelling({ expressedAt, storage, chilledAt, thawedAt }: StorageSoFar): MilkLife {
  const fresh: MilkLife = {
    expressedAt,
    expiresAt: addHours(expressedAt, hours.fresh),
    storage: 'fresh',
    isWarmed: false,
    isFortified: false,
    isDiscarded: false,
  };
  if (storage === 'fresh') return fresh;
  const chilled = chill(fresh, storage === 'thawed' ? 'frozen' : storage, chilledAt ?? expressedAt);
  return storage === 'thawed' ? thaw(chilled, thawedAt ?? expressedAt) : chilled;
}

/** Which of the times cannot be right, if any: milk is expressed, then chilled, then thawed, then labelled. */
export function impossibleTime(
  { expressedAt, chilledAt, thawedAt }: StorageSoFar,
  labelledAt: Instant,
): 'expressedAt' | 'chilledAt' | 'thawedAt' | null {
  const isOutside = (time: Instant | null, from: Instant): boolean =>
    time !== null && (time < from || time > labelledAt);
  if (expressedAt > labelledAt) return 'expressedAt';
  if (isOutside(chilledAt, expressedAt)) return 'chilledAt';
  return isOutside(thawedAt, chilledAt ?? expressedAt) ? 'thawedAt' : null;
}

/** Mixed milk is as old, and has been through as much, as either part. */
export function mixed(one: MilkLife, other: MilkLife, at: Instant): MilkLife {
  const [a, b] = [melt(one, at), melt(other, at)];
  const isEither = (storage: Storage): boolean => a.storage === storage || b.storage === storage;
  return {
    expressedAt: earliest(a.expressedAt, b.expressedAt),
    expiresAt: earliest(a.expiresAt, b.expiresAt),
    storage: (['thawed', 'fresh'] as const).find(isEither) ?? 'refrigerated',
    isWarmed: a.isWarmed || b.isWarmed,
    isFortified: a.isFortified || b.isFortified,
    isDiscarded: a.isDiscarded || b.isDiscarded,
  };
}
