import type { Id } from '@bedside/clinical/fields';
import Printer from 'lucide-react-native/icons/printer';
import { type AppFeature, NURSING_ROLES } from '../../shell/feature';
import { t } from './strings';
import { WristbandScreen } from './wristband-screen';

declare module '../../shell/routes' {
  interface Routes {
    Wristband: { patientId: Id };
  }
}

export const labels: AppFeature = {
  screens: { Wristband: WristbandScreen },
  patientMenu: ({ patient }) => [
    {
      label: t('printWristband'),
      icon: Printer,
      roles: NURSING_ROLES,
      destination: { name: 'Wristband', params: { patientId: patient.id } },
    },
  ],
};
