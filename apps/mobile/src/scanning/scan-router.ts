import { MAX_CODE_LENGTH, type Scan } from '@bedside/clinical/identification';

/** From the bottom up. A scan goes to the newest listener of the highest layer, and to no other. */
const layers = ['app', 'patient', 'screen', 'dialog', 'stop', 'lock'] as const;
export type ScanLayer = (typeof layers)[number];

export type ScanListener = (scan: Scan) => void;

/** Anything that reads barcodes. It reports each until it is stopped. */
export type ScanSource = (report: ScanListener) => () => void;

/** The camera, the built-in scanner and typed entry all end here. */
export class ScanRouter {
  readonly #onEveryScan: () => void;
  #listeners: { layer: ScanLayer; hear: ScanListener }[] = [];

  constructor(onEveryScan: () => void) {
    this.#onEveryScan = onEveryScan;
  }

  listen(layer: ScanLayer, hear: ScanListener): () => void {
    const listener = { layer, hear };
    this.#listeners = [...this.#listeners, listener].sort(
      (a, b) => layers.indexOf(a.layer) - layers.indexOf(b.layer),
    );
    return () => {
      this.#listeners = this.#listeners.filter((other) => other !== listener);
    };
  }

  readonly report: ScanListener = (scan) => {
    if (scan.code === '') return;
    this.#onEveryScan();
    // No band, pack or label is this long, so what is left of a longer code still matches nothing.
    this.#listeners.at(-1)?.hear({ ...scan, code: scan.code.slice(0, MAX_CODE_LENGTH) });
  };
}
