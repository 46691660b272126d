import type { Id } from '@bedside/clinical/fields';
import type { Scan } from '@bedside/clinical/identification';
import { isBaby, milkMotherId } from '@bedside/clinical/infants';
import { isOwnCode } from '@bedside/clinical/labels';
import type { Patient } from '@bedside/clinical/patients';
import type { ChartRecord } from '@bedside/clinical/records';
import Link from 'lucide-react-native/icons/link';
import type { AppFeature } from '../../shell/feature';
import { ContainerScreen } from './container-screen';
import { FeedingScreen } from './feeding-screen';
import { InfantCareTab } from './infant-care-tab';
import { LabelMilkScreen } from './label-milk-screen';
import { LinkMotherScreen } from './link-mother-screen';
import { PairingScreen } from './pairing-screen';
import { recordViews } from './record-views';
import { t } from './strings';

declare module '../../shell/routes' {
  interface Routes {
    Pairing: { patientId: Id };
    LinkMother: { patientId: Id };
    LabelMilk: { patientId: Id; original?: ChartRecord<'milk-label'> };
    MilkContainer: { patientId: Id; containerId?: Id; scan?: Scan; needsLabel?: boolean };
    Feeding: { patientId: Id; scan?: Scan; original?: ChartRecord<'feeding'> };
  }
}

function hasInfantCare(patient: Patient): boolean {
  return isBaby(patient) || milkMotherId(patient) !== null;
}

export const infants: AppFeature = {
  screens: {
    Pairing: PairingScreen,
    LinkMother: LinkMotherScreen,
    LabelMilk: LabelMilkScreen,
    MilkContainer: ContainerScreen,
    Feeding: FeedingScreen,
  },
  chartTabs: [
    {
      name: 'infants',
      label: t('tab'),
      isFor: hasInfantCare,
      isDefault: ({ patient, orders }) => isBaby(patient) && orders.length === 0,
      Content: InfantCareTab,
    },
  ],
  patientMenu: ({ patient: { id: patientId, isInfant, motherId } }) =>
    isInfant
      ? [
          {
            label: t(motherId ? 'changeMother' : 'linkMother'),
            icon: Link,
            roles: ['charge'],
            destination: { name: 'LinkMother', params: { patientId } },
          },
        ]
      : [],
  recogniseScan: (scan, chart) => {
    if (!isOwnCode('milk', scan.code)) return null;
    if (!chart || !hasInfantCare(chart.patient)) return { what: t('aLabel') };
    const name = isBaby(chart.patient) ? 'Feeding' : 'MilkContainer';
    return { what: t('aLabel'), destination: { name, params: { patientId: chart.patient.id, scan } } };
  },
  records: recordViews,
};
