import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

/** No `SlotCard` is shorter, with its gap. */
const MIN_ROW_HEIGHT = 100;

interface RowLimit {
  maxRowCount: number;
  /** For the `Body` that holds the rows. */
  onScroll: (offsetY: number) => void;
}

/**
 * Limits a list of doses to the rows that fill the window, until the user scrolls. Every mounted row adds to the
 * cost of a scan. The limit applies again when `topKey`, which is the `Body`'s, changes.
 */
export function useRowLimit(topKey?: unknown): RowLimit {
  const [lastScroll, setLastScroll] = useState<{ topKey: unknown } | null>(null);
  const { height } = useWindowDimensions();
  const hasScrolled = lastScroll !== null && lastScroll.topKey === topKey;
  return {
    maxRowCount: hasScrolled ? Infinity : Math.ceil(height / MIN_ROW_HEIGHT),
    onScroll: (offsetY) => {
      if (offsetY > 0 && !hasScrolled) setLastScroll({ topKey });
    },
  };
}
