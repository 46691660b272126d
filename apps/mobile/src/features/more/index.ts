import MenuIcon from 'lucide-react-native/icons/menu';
import type { AppFeature } from '../../shell/feature';
import { MoreScreen } from './more-screen';
import { t } from './strings';

export const more: AppFeature = {
  homeTabs: [
    {
      name: 'More',
      label: t('more'),
      icon: MenuIcon,
      roles: ['nurse', 'charge', 'admin'],
      Screen: MoreScreen,
    },
  ],
};
