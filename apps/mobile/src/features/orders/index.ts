import type { Id } from '@bedside/clinical/fields';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import type { AppFeature } from '../../shell/feature';
import { NewOrderScreen } from './new-order-screen';
import { OrderReviewsScreen } from './order-reviews-screen';
import { PatientOrdersScreen } from './patient-orders-screen';
import { ReviewOrderScreen } from './review-order-screen';
import { ReviewsNotice } from './reviews-notice';
import { SpellingsScreen } from './spellings-screen';
import { t } from './strings';

declare module '../../shell/routes' {
  interface Routes {
    OrderReviews: { unitId?: Id } | undefined;
    OrderSpellings: undefined;
    ReviewOrder: { patientId: Id; orderId: Id };
    PatientOrders: { patientId: Id };
    NewOrder: { patientId: Id };
  }
}

export const orders: AppFeature = {
  screens: {
    OrderReviews: OrderReviewsScreen,
    OrderSpellings: SpellingsScreen,
    ReviewOrder: ReviewOrderScreen,
    PatientOrders: PatientOrdersScreen,
    NewOrder: NewOrderScreen,
  },
  HomeNotice: ReviewsNotice,
  menu: [
    {
      label: t('reviews'),
      icon: ClipboardPen,
      roles: ['charge'],
      section: 'unit',
      destination: { name: 'OrderReviews' },
    },
  ],
  patientMenu: ({ patient }) => [
    {
      label: t('orders'),
      icon: ClipboardList,
      roles: ['charge'],
      destination: { name: 'PatientOrders', params: { patientId: patient.id } },
    },
  ],
};
