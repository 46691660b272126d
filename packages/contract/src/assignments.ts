import type { Hint } from './feed.ts';

/** Who has which patient changed. Whatever follows from that is cached under this key. */
export const TEAM: Hint = 'team';
