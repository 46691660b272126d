import type { Id } from '@bedside/clinical/fields';
import Cable from 'lucide-react-native/icons/cable';
import type { AppFeature } from '../../shell/feature';
import { AddPatientScreen } from './add-patient-screen';
import { LinkNotices } from './link-notices';
import { LinkScreen } from './link-screen';
import { SettingsScreen } from './settings-screen';
import { t } from './strings';

declare module '../../shell/routes' {
  interface Routes {
    HospitalLink: undefined;
    HospitalLinkSettings: undefined;
    AddPatientByBand: { unitId: Id };
  }
}

export const hospitalLink: AppFeature = {
  screens: {
    HospitalLink: LinkScreen,
    HospitalLinkSettings: SettingsScreen,
    AddPatientByBand: AddPatientScreen,
  },
  menu: [
    {
      label: t('title'),
      icon: Cable,
      roles: ['admin'],
      section: 'connections',
      destination: { name: 'HospitalLink' },
    },
  ],
  HomeNotice: LinkNotices,
};
