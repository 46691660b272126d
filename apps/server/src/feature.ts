import type { Patient } from '@bedside/clinical/patients';
import type { ChartRecord, Fact, FactKind, Judgement } from '@bedside/clinical/records';
import type { Instant } from '@bedside/clinical/time';
import type { ChartSections } from '@bedside/contract/patients';
import type { CallerContext, Context, Services } from './context.ts';
import type { Route } from './http/route.ts';

type Awaitable<Value> = Value | Promise<Value>;

interface RuleAbout<Kind extends FactKind, Subject> {
  /** Reruns the phone's rules as of the time of care. It only reads. */
  judge?: (ctx: CallerContext, fact: Fact<Kind>, patient: Subject) => Awaitable<Judgement>;
  /** Judges a new version, in place of `judge`. A kind without this cannot be corrected. */
  judgeCorrection?: (
    ctx: CallerContext,
    fact: Fact<Kind>,
    patient: Subject,
    previous: ChartRecord<Kind>,
  ) => Awaitable<Judgement>;
  /** What else changes, in the same transaction, once a record or a new version of it is stored. */
  stored?: (ctx: CallerContext, record: ChartRecord<Kind>, patient: Subject) => Awaitable<void>;
  /** How long phones get the record with the chart: by default while it is recent, and never if `isAuditOnly`. */
  inChart?: (fact: Fact<Kind>) => 'never' | 'while-recent' | 'for-the-stay' | 'always' | { until: Instant };
  /** Administrators see no charts, and otherwise can send no facts. */
  evenFromAdministrators?: true;
  goesToHospital?: (fact: Fact<Kind>) => boolean;
  /** Replaces the audit entry's usual action, which is the kind, and its outcome. */
  audit?: (fact: Fact<Kind>) => { action?: string; outcome?: 'mismatch'; detail?: Record<string, string> };
}

/** How the server treats one kind of fact. Its patient is locked while these functions run. */
export type FactRule<Kind extends FactKind> =
  | ({ needs: 'band' | 'patient' } & RuleAbout<Kind, Patient>)
  | ({ needs: 'nothing' } & RuleAbout<Kind, Patient | null>);

export type FactRules = { [Kind in FactKind]?: FactRule<Kind> };

/** Any kind's rule, for code that has paired it with a fact of that kind and has met its `needs`. */
export type PairedRule = Pick<FactRule<FactKind>, 'needs'> & RuleAbout<FactKind, Patient | null>;

export interface StayChange {
  change: 'admitted' | 'transferred' | 'discharged';
  /** As they are after the change. */
  patient: Patient;
  /** The unit that they left, or for an admission the one that they joined. */
  fromUnitId: string;
}

/** How a feature joins the server. */
export interface ServerFeature {
  routes?: Route[];
  facts?: FactRules;
  /** Loads the feature's part of several charts at once, and returns how to pick out each patient's. */
  chartSections?: (
    ctx: CallerContext,
    patients: Patient[],
  ) => Promise<(patient: Patient) => Partial<ChartSections>>;
  /** Hears of every record of any kind, in the transaction that stores it. */
  onRecord?: (ctx: CallerContext, record: ChartRecord, patient: Patient | null) => Awaitable<void>;
  onStayChange?: (ctx: Context, event: StayChange) => Awaitable<void>;
  /** Each acts on deadlines that have passed. Every node runs them every few seconds, side by side. */
  sweeps?: ((services: Services) => Promise<void>)[];
}
