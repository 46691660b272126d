import { shiftsInReach } from '@bedside/clinical/assignments';
import type { Id } from '@bedside/clinical/fields';
import { type BreakCover, TEAM } from '@bedside/contract/assignments';
import { WORKING_SET } from '@bedside/contract/feed';
import { useEffect, useRef } from 'react';
import { useSWRConfig } from 'swr';
import { signal } from '../../platform/signal';
import { useNow } from '../../shell/runtime-context';
import { useWorkingSet } from '../../sync/use-working-set';
import { toast } from '../../ui/toasts';
import { t } from './strings';
import { useDuty } from './use-duty';

const NEWS_TOAST_MS = 6000;

/** What changed in the user's break cover, for a toast. */
function coverNews(before: BreakCover[], covers: BreakCover[], userId: Id): string | undefined {
  if (before.some((old) => old.state === 'covering' && !covers.some(({ id }) => id === old.id)))
    return t('coverEnded');
  return covers
    .filter(({ id, state }) => !before.some((old) => old.id === id && old.state === state))
    .map(({ nurse, cover, state }) => {
      if (nurse.id !== userId) return state === 'asked' ? t('theirs.asked', { name: nurse.displayName }) : '';
      return state === 'covering' || state === 'declined'
        ? t(`mine.${state}`, { name: cover.displayName })
        : '';
    })
    .find(Boolean);
}

/** Patients change hands by the clock too, with nobody acting and so no hint. */
function useChangeOfShift(): void {
  const { mutate } = useSWRConfig();
  const shifts = JSON.stringify(shiftsInReach(useNow(), useWorkingSet().facility));
  const known = useRef(shifts);
  useEffect(() => {
    if (known.current !== shifts)
      void mutate((key) => key === WORKING_SET || (typeof key === 'string' && key.startsWith(`${TEAM}/`)));
    known.current = shifts;
  }, [shifts, mutate]);
}

export function DutyListener(): null {
  const userId = useWorkingSet().me.id;
  const covers = useDuty({}).data?.covers;
  const before = useRef(covers);
  useChangeOfShift();
  useEffect(() => {
    const news = before.current && covers && coverNews(before.current, covers, userId);
    before.current = covers;
    if (!news) return;
    signal('caution');
    toast.info(news, { duration: NEWS_TOAST_MS });
  }, [covers, userId]);
  return null;
}
