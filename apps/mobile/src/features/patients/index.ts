import type { Id } from '@bedside/clinical/fields';
import BedDouble from 'lucide-react-native/icons/bed-double';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { type AppFeature, NURSING_ROLES } from '../../shell/feature';
import { AllergiesScreen } from './allergies-screen';
import { ChartScreen } from './chart-screen';
import { MyPatientsScreen } from './my-patients-screen';
import { ScanAnywhere } from './scan-anywhere';
import { ScanPatientScreen } from './scan-patient-screen';
import { t } from './strings';

declare module '../../shell/routes' {
  interface Routes {
    /** `tab` is a chart tab's name. `isOpenedByScan` paints the banner, with the band's verdict, before the tabs. */
    Chart: { patientId: Id; tab?: string; isOpenedByScan?: boolean };
    /** With a patient it checks the band against them. Without, it opens whoever wears it. */
    ScanPatient: { patientId: Id } | undefined;
    Allergies: { patientId: Id };
  }
}

export const patients: AppFeature = {
  screens: { Chart: ChartScreen, ScanPatient: ScanPatientScreen, Allergies: AllergiesScreen },
  homeTabs: [
    { name: 'Patients', label: t('tab'), icon: BedDouble, roles: NURSING_ROLES, Screen: MyPatientsScreen },
  ],
  patientMenu: ({ patient }) => [
    {
      label: t('allergies'),
      icon: ShieldAlert,
      roles: NURSING_ROLES,
      destination: { name: 'Allergies', params: { patientId: patient.id } },
    },
  ],
  records: {
    allergy: {
      describe: ({ body }) => ({
        title: t('allergyRecord', { substance: body.substance }),
        detail: body.reaction ?? undefined,
      }),
      correct: 'in-error-only',
    },
    'chart-view': { describe: () => ({ title: t('chartViewRecord') }) },
    'chart-print': { describe: () => ({ title: t('chartPrintRecord') }) },
    identification: { describe: () => ({ title: t('bandScanned') }) },
    mismatch: { describe: () => ({ title: t('mismatchRecord') }) },
  },
  Listener: ScanAnywhere,
};
