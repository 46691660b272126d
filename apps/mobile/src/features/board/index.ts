import type { Reviews } from '@bedside/contract/board';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import type { AppFeature } from '../../shell/feature';
import { BoardScreen } from './board-screen';
import { CheckIns } from './check-ins';
import { ReviewsScreen } from './reviews-screen';
import { t } from './strings';
import { UnassignedNotice, useWaitingCount } from './waiting-list';

declare module '../../shell/routes' {
  interface Routes {
    Reviews: { list: keyof Reviews };
  }
}

export const board: AppFeature = {
  screens: { Reviews: ReviewsScreen },
  homeTabs: [
    {
      name: 'Unit',
      label: t('tab'),
      icon: LayoutDashboard,
      roles: ['charge'],
      Screen: BoardScreen,
      useCount: useWaitingCount,
    },
  ],
  HomeNotice: UnassignedNotice,
  Listener: CheckIns,
};
