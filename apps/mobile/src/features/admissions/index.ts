import { allowsManualChange } from '@bedside/clinical/admissions';
import type { Id } from '@bedside/clinical/fields';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Tag from 'lucide-react-native/icons/tag';
import UserPen from 'lucide-react-native/icons/user-pen';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { AppFeature } from '../../shell/feature';
import { AdmitScreen } from './admit-screen';
import { DischargeScreen } from './discharge-screen';
import { EditPatientScreen } from './edit-patient-screen';
import { ReplaceBandScreen } from './replace-band-screen';
import { t } from './strings';
import { TransferScreen } from './transfer-screen';

declare module '../../shell/routes' {
  interface Routes {
    AdmitPatient: undefined;
    EditPatient: { patientId: Id };
    TransferPatient: { patientId: Id };
    DischargePatient: { patientId: Id };
    ReplaceBand: { patientId: Id };
  }
}

const manualChanges = [
  { change: 'band', icon: Tag, name: 'ReplaceBand' },
  { change: 'details', icon: UserPen, name: 'EditPatient' },
  { change: 'transfer', icon: ArrowRightLeft, name: 'TransferPatient' },
  { change: 'discharge', icon: DoorOpen, name: 'DischargePatient' },
] as const;

export const admissions: AppFeature = {
  screens: {
    AdmitPatient: AdmitScreen,
    EditPatient: EditPatientScreen,
    TransferPatient: TransferScreen,
    DischargePatient: DischargeScreen,
    ReplaceBand: ReplaceBandScreen,
  },
  menu: [
    {
      label: t('admitTitle'),
      icon: UserPlus,
      roles: ['charge'],
      section: 'unit',
      destination: { name: 'AdmitPatient' },
    },
  ],
  patientMenu: ({ patient }) =>
    manualChanges
      .filter(({ change }) => allowsManualChange(patient, change))
      .map(({ change, icon, name }) => ({
        label: t(`title.${change}`),
        icon,
        roles: ['charge'],
        destination: { name, params: { patientId: patient.id } },
      })),
};
