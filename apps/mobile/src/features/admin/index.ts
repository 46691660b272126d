import Settings from 'lucide-react-native/icons/settings';
import type { AppFeature } from '../../shell/feature';
import { AdminScreen } from './admin-screen';
import { SetupCodeScreen } from './setup-code-screen';
import { t } from './strings';

declare module '../../shell/routes' {
  interface Routes {
    SetupCode: undefined;
  }
}

export const admin: AppFeature = {
  screens: { SetupCode: SetupCodeScreen },
  homeTabs: [{ name: 'Admin', label: t('title'), icon: Settings, roles: ['admin'], Screen: AdminScreen }],
};
