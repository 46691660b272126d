import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import type { ReactNode } from 'react';
import { useOpen } from '../../shell/routes';
import { LinkCard } from '../../ui/card';
import { Pill } from '../../ui/pill';
import { t } from './strings';
import { useOrderReviews } from './use-order-reviews';

export function ReviewsNotice(): ReactNode {
  const orders = useOrderReviews().data ?? [];
  const open = useOpen();
  if (orders.length === 0) return null;
  return (
    <LinkCard
      icon={ClipboardPen}
      title={t('toReview', { count: orders.length })}
      onPress={() => open({ name: 'OrderReviews' })}
    >
      {orders.some(({ isStat }) => isStat) && <Pill solid tone="urgent" label={t('stat')} />}
    </LinkCard>
  );
}
