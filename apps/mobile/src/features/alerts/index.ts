import type { Id } from '@bedside/clinical/fields';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { type AppFeature, NURSING_ROLES } from '../../shell/feature';
import { AlertListener } from './alert-listener';
import { AlertPills } from './alert-pills';
import { AlertScreen } from './alert-screen';
import { AlertsScreen, useUnansweredCount } from './alerts-screen';
import { PatientHelpButton } from './help-buttons';
import { PushGatewayScreen } from './push-gateway-screen';
import { t } from './strings';

declare module '../../shell/routes' {
  interface Routes {
    Alert: { alertId: Id };
    PushGateway: undefined;
  }
}

export const alerts: AppFeature = {
  screens: { Alert: AlertScreen, PushGateway: PushGatewayScreen },
  homeTabs: [
    {
      name: 'Alerts',
      label: t('alerts'),
      icon: Bell,
      roles: NURSING_ROLES,
      Screen: AlertsScreen,
      useCount: useUnansweredCount,
    },
  ],
  menu: [
    {
      label: t('push'),
      icon: BellRing,
      roles: ['admin'],
      section: 'connections',
      destination: { name: 'PushGateway' },
    },
  ],
  PatientPills: AlertPills,
  PatientAction: PatientHelpButton,
  records: { 'help-call': { describe: ({ body }) => ({ title: t('helpRecord'), detail: body.note }) } },
  Listener: AlertListener,
};
