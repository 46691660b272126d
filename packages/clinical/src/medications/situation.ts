import type { Decimal } from '../amounts/index.ts';
import type { Formulary } from '../drugs/index.ts';
import type { Id } from '../fields/index.ts';
import type { Scan } from '../identification/index.ts';
import type { Route } from '../orders/index.ts';
import type { Instant, Zone } from '../time/index.ts';
import type { DoseKey, MedChart } from './chart.ts';
import type { Overrides } from './findings.ts';
import type { Witnessed } from './witness.ts';

/** The world in which a dose is checked: on the phone as it is now, and on the server as it was then. */
export interface Situation {
  chart: MedChart;
  formulary: Formulary;
  userId: Id;
  now: Instant;
  zone: Zone;
}

/** What a nurse has scanned and entered for one dose. */
export interface Attempt extends DoseKey {
  /** The id that its record will have. */
  id: Id;
  packs: Scan[];
  /** The order's version when the first pack was scanned. */
  scannedVersion?: number;
  /** Undefined takes the dose from the packs. Null is an entry that is not a number. */
  dose?: Decimal | null;
  /** Undefined takes the order's route, if it has only one. */
  route?: Route;
  site?: string;
  indication?: string;
  witnessed?: Witnessed;
  overrides: Overrides;
}
