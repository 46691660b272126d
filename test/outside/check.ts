export interface Measure {
  /** The data that was measured: "MIMIC-IV". */
  source: string;
  name: string;
  count: number;
  of: number;
  /** Shares, from 0 to 1. A measure without a target is only reported. */
  target?: { atLeast: number } | { atMost: number };
  /** A target that is missed on purpose. It still prints as missed, and fails only below `minimumCount`. */
  knownMiss?: { minimumCount: number; reason: string };
  /** What fell short and why, commonest first. */
  notes?: string[];
}

/** Measures the product on the outside data in a folder. */
export type Check = (folder: string) => Measure[] | Promise<Measure[]>;

/** "12 × text" for the commonest of the texts. */
export function commonest(texts: string[], limit = 8): string[] {
  return [...Map.groupBy(texts, (text) => text)]
    .sort(([, a], [, b]) => b.length - a.length)
    .slice(0, limit)
    .map(([text, all]) => `${all.length} × ${text}`);
}
