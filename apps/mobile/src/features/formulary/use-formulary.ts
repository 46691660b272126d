import { type Formulary, vocabularyWith } from '@bedside/clinical/drugs';
import { FORMULARY, getFormulary } from '@bedside/contract/formulary';
import { useEffect } from 'react';
import { useSWRConfig } from 'swr';
import { useRuntime } from '../../shell/runtime-context';
import type { Session } from '../../sync/session';
import { FOLLOW, type Query, type QueryOptions, useCached } from '../../sync/use-query';

type HeldFormulary = Formulary & { version: number };

const VOCABULARY_BUILD_DELAY_MS = 2000;
const EMPTY: HeldFormulary = { version: 0, products: [], terms: [] };

async function catchUp(session: Session, held: HeldFormulary): Promise<HeldFormulary> {
  const { version, products, retiredIds, terms } = await session.call(getFormulary, { since: held.version });
  if (version === held.version) return held;
  // The server was restored from a backup.
  if (version < held.version) return catchUp(session, EMPTY);
  const replaced = new Set([...retiredIds, ...products.map(({ id }) => id)]);
  return { version, terms, products: [...held.products.filter(({ id }) => !replaced.has(id)), ...products] };
}

export function useFormularyQuery(options?: QueryOptions): Query<Formulary> {
  const { session } = useRuntime();
  const { cache } = useSWRConfig();
  const held = (): HeldFormulary => (cache.get(FORMULARY)?.data as HeldFormulary | undefined) ?? EMPTY;
  return useCached(FORMULARY, () => catchUp(session, held()), options);
}

/** The whole formulary, offline too. It is empty until it has been read once. */
export function useFormulary(): Formulary {
  return useFormularyQuery(FOLLOW).data ?? EMPTY;
}

/** Keeps the formulary on the phone, so that a stop can name any pack in a dead spot. */
export function FormularyListener(): null {
  const terms = useFormularyQuery().data?.terms;
  useEffect(() => {
    // Builds the drug vocabulary after start-up, or the first scan's verdict would wait for it.
    const timer = setTimeout(() => vocabularyWith(terms), VOCABULARY_BUILD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [terms]);
  return null;
}
