import { findProduct, readPackCode } from '@bedside/clinical/barcodes';
import type { Id } from '@bedside/clinical/fields';
import type { Scan } from '@bedside/clinical/identification';
import { type DoseKey, isLabelOf, isOwnCodeOf } from '@bedside/clinical/medications';
import type { Chart } from '@bedside/contract/patients';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Printer from 'lucide-react-native/icons/printer';
import { type AppFeature, NURSING_ROLES, type Recognised } from '../../shell/feature';
import { DoseCorrectionScreen } from './forms/correction-form';
import { EffectCheckScreen } from './forms/effect-form';
import { InfusionChangeScreen } from './forms/infusion-form';
import type { AboutOrder } from './forms/order-form';
import { PatchRemovalScreen } from './forms/patch-form';
import { UnscannedDoseScreen } from './forms/unscanned-form';
import { DoseWithheldScreen } from './forms/withheld-form';
import { MedicationRecordScreen } from './medication-record-screen';
import { MedsTab } from './meds-tab';
import { OrderScreen } from './order-screen';
import { MedPassScreen } from './pass/med-pass-screen';
import { t as printoutText } from './printout/strings';
import { UnitChartCache } from './printout/unit-chart-cache';
import { UnitRecordScreen } from './printout/unit-record-screen';
import { recordViews } from './record-views';
import { t } from './strings';
import { medicationTasks } from './tasks';

declare module '../../shell/routes' {
  interface Routes {
    /** `dose` is one picked from a list, and `scan` the pack that opened the pass. */
    MedPass: { patientId: Id; dose?: DoseKey; scan?: Scan };
    MedicationRecord: { patientId: Id };
    UnitMedicationRecord: undefined;
    Order: AboutOrder;
    DoseWithheld: AboutOrder & DoseKey;
    InfusionChange: AboutOrder;
    PatchRemoval: AboutOrder;
    EffectCheck: AboutOrder;
    UnscannedDose: { patientId: Id };
    DoseCorrection: { patientId: Id; corrects: Id };
  }
}

function recogniseScan(scan: Scan, chart: Chart | undefined): Recognised | null {
  const { code } = scan;
  const isKnown =
    chart !== undefined &&
    (findProduct(code, chart.products) !== undefined ||
      chart.orders.some((order) => isLabelOf(order, code) || isOwnCodeOf(order, code)));
  if (!isKnown && readPackCode(code).kind === 'other') return null;
  return {
    what: t('aPack'),
    isByShapeAlone: !isKnown,
    destination: chart && { name: 'MedPass', params: { patientId: chart.patient.id, scan } },
  };
}

export const medications: AppFeature = {
  screens: {
    MedPass: MedPassScreen,
    MedicationRecord: MedicationRecordScreen,
    UnitMedicationRecord: UnitRecordScreen,
    Order: OrderScreen,
    DoseWithheld: DoseWithheldScreen,
    InfusionChange: InfusionChangeScreen,
    PatchRemoval: PatchRemovalScreen,
    EffectCheck: EffectCheckScreen,
    UnscannedDose: UnscannedDoseScreen,
    DoseCorrection: DoseCorrectionScreen,
  },
  chartTabs: [{ name: 'meds', label: t('tab'), Content: MedsTab }],
  patientMenu: ({ patient: { id: patientId } }) => [
    {
      label: t('dayRecord'),
      icon: CalendarClock,
      roles: NURSING_ROLES,
      destination: { name: 'MedicationRecord', params: { patientId } },
    },
    {
      label: t('recordWhatHappened'),
      icon: ClipboardPen,
      roles: NURSING_ROLES,
      destination: { name: 'UnscannedDose', params: { patientId } },
    },
  ],
  menu: [
    {
      label: printoutText('title'),
      icon: Printer,
      roles: ['charge'],
      section: 'unit',
      destination: { name: 'UnitMedicationRecord' },
    },
  ],
  Listener: UnitChartCache,
  tasks: medicationTasks,
  records: recordViews,
  recogniseScan,
};
