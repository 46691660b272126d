import type { Scan } from '@bedside/clinical/identification';
import type { Patient } from '@bedside/clinical/patients';
import type { ChartRecord, FactKind } from '@bedside/clinical/records';
import type { Role } from '@bedside/clinical/staff';
import type { Instant } from '@bedside/clinical/time';
import type { Chart, WorkingSet } from '@bedside/contract/patients';
import { type ComponentType, createContext, type PropsWithChildren, use } from 'react';
import type { IconShape } from '../ui/icon';
import type { Destination, Routes, ScreenProps } from './routes';

export const NURSING_ROLES: Role[] = ['nurse', 'charge'];

export interface HomeTab {
  name: string;
  label: string;
  icon: IconShape;
  roles: Role[];
  Screen: ComponentType;
  /** The number on the tab's icon. */
  useCount?: () => number;
}

export interface ChartTab {
  name: string;
  label: string;
  isFor?: (patient: Patient) => boolean;
  /** Whether `chart` opens on this tab instead of the first. */
  isDefault?: (chart: Chart) => boolean;
  /** Draws a `Body`, and a `Footer` if the tab has a main action. */
  Content: ComponentType<{ chart: Chart }>;
}

export interface MenuItem {
  label: string;
  icon: IconShape;
  roles: Role[];
  destination: Destination;
  /** Rendered at the end of the row. */
  Status?: ComponentType;
}

/** The sections of the More tab, in display order. */
export const MENU_SECTIONS = ['shift', 'unit', 'connections', 'safety'] as const;

/** Something that is still to be done for a patient. */
export interface ShiftTask {
  key: string;
  kind: 'dose' | 'specimen' | 'round' | 'task';
  title: string;
  dueAt: Instant;
  overdueAt: Instant;
  destination: Destination;
}

export interface RecordView<Kind extends FactKind> {
  /** From the record alone, so that it reads the same in the chart, the outbox and a review. */
  describe: (record: ChartRecord<Kind>) => { title: string; detail?: string };
  /** The form that makes a new version. `in-error-only` where it can only be withdrawn. */
  correct?: ((record: ChartRecord<Kind>, chart: Chart) => Destination) | 'in-error-only';
  /** A correction can extend an expiry, so it is offered only while the clock is verified. */
  needsVerifiedClock?: true;
}

/** What a scan turned out to be. */
export interface Recognised {
  /** "a medication pack" */
  what: string;
  /** The flow that it starts, for a patient whose band has been scanned. */
  destination?: Destination;
  /** The code only looks like this kind. A feature that knows the very code comes first. */
  isByShapeAlone?: boolean;
}

/** How a feature joins the app. */
export interface AppFeature {
  screens?: { [Name in keyof Routes]?: ComponentType<ScreenProps<Name>> };
  homeTabs?: HomeTab[];
  chartTabs?: ChartTab[];
  /** Rows of the More tab. */
  menu?: (MenuItem & { section: (typeof MENU_SECTIONS)[number] })[];
  /** Rows of the chart's own menu. */
  patientMenu?: (chart: Chart) => MenuItem[];
  /** Other views of My Patients, beside its list. */
  patientViews?: { name: string; label: string; Content: ComponentType }[];
  /** Pills on a patient's card in My Patients. */
  PatientPills?: ComponentType<{ patient: Patient }>;
  /** A button in the header of every patient screen. */
  PatientAction?: ComponentType<{ chart: Chart }>;
  /** Stands above the list in My Patients. */
  HomeNotice?: ComponentType;
  tasks?: (chart: Chart, now: Instant, workingSet: WorkingSet) => ShiftTask[];
  records?: { [Kind in FactKind]?: RecordView<Kind> };
  /** Null unless the code is of this feature's kind. `chart` is that of the patient at hand, if any. */
  recogniseScan?: (scan: Scan, chart: Chart | undefined) => Recognised | null;
  /** Mounted for as long as someone is signed in, where it can navigate and open sheets. */
  Listener?: ComponentType;
  /** Wraps the whole signed-in app, sheets included, so that it can block or cover it. */
  Wrapper?: ComponentType<PropsWithChildren>;
}

export const FeaturesContext = createContext<readonly AppFeature[]>([]);

export function useFeatures(): readonly AppFeature[] {
  return use(FeaturesContext);
}
