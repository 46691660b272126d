import { handoffBefore } from '@bedside/clinical/assignments';
import type { Id } from '@bedside/clinical/fields';
import { shiftAt } from '@bedside/clinical/time';
import type { Staffing } from '@bedside/contract/board';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Flag from 'lucide-react-native/icons/flag';
import Hand from 'lucide-react-native/icons/hand';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Destination, useOpen } from '../../shell/routes';
import { useWorkingSet } from '../../sync/use-working-set';
import { LinkCard, Section } from '../../ui/card';
import { Columns } from '../../ui/columns';
import { useTimes } from '../../ui/format';
import type { IconShape } from '../../ui/icon';
import { Notice } from '../../ui/notice';
import { space } from '../../ui/theme';
import { useAlertsQuery } from '../alerts/use-alerts';
import { useUnknownBarcodes, useUnreadNames } from '../formulary/use-reviews';
import { useOrderReviews } from '../orders/use-order-reviews';
import { t } from './strings';
import { countUnassigned, reviewLists, sizeOf, useReviews, useStaffing } from './use-board';

export const NARROWEST_CARD = 300;
const reviewIcons = { flagged: Flag, held: Hand, undelivered: CloudAlert };

interface Matter {
  count: number;
  icon: IconShape;
  title: string;
  detail?: string;
  destination: Destination;
}

function useStaffingMatters(staffing: Staffing): Matter[] {
  const [{ census, facility }, { now, relative }] = [useWorkingSet(), useTimes()];
  const { unitId, unreachable, isNextShiftPublished } = staffing;
  const destination: Destination = { name: 'Assignments', params: { unitId } };
  const count = countUnassigned(staffing, census);
  // The reminder comes as long before the handoff as the handoff comes before the shift.
  const isTimeToPlan = now >= handoffBefore(handoffBefore(shiftAt(now, facility).endsAt));
  return [
    { count, icon: UserPlus, title: t('unassigned', { count }), destination },
    ...unreachable.map(({ displayName: name, lastHeardAt }) => ({
      count: 1,
      icon: PhoneOff,
      title: t('unreachable', { name }),
      detail: lastHeardAt ? t('lastHeard', { ago: relative(lastHeardAt) }) : t('notSignedIn'),
      destination,
    })),
    {
      count: Number(isTimeToPlan && !isNextShiftPublished),
      icon: CalendarClock,
      title: t('nextNotPublished'),
      destination: { name: 'Assignments', params: { unitId, isNext: true } },
    },
  ];
}

/** `hasGaps` where a list could not be read, so that an empty section is not taken for good news. */
function useReviewMatters(unitId: Id): { matters: Matter[]; hasGaps: boolean } {
  const reviews = useReviews();
  const lists = { orders: useOrderReviews(unitId), barcodes: useUnknownBarcodes(), names: useUnreadNames() };
  const counted = (list: keyof typeof lists, icon: IconShape, destination: Destination): Matter => {
    const count = lists[list].data?.length ?? 0;
    return { count, icon, title: t(list, { count }), destination };
  };
  const records = reviewLists.map((list): Matter => {
    const size = sizeOf(reviews.data?.[list].filter((item) => (item.unitId ?? unitId) === unitId) ?? []);
    const destination: Destination = { name: 'Reviews', params: { list } };
    return { count: size.count, icon: reviewIcons[list], title: t(`waiting.${list}`, size), destination };
  });
  return {
    hasGaps: [reviews, ...Object.values(lists), useAlertsQuery(), useStaffing()].some(({ error }) => error),
    matters: [
      counted('orders', ClipboardPen, { name: 'OrderReviews', params: { unitId } }),
      ...records,
      counted('barcodes', ScanBarcode, { name: 'Formulary', params: { tab: 'barcodes' } }),
      counted('names', SpellCheck, { name: 'Formulary', params: { tab: 'names' } }),
    ],
  };
}

export function WaitingList({ staffing }: { staffing: Staffing }): ReactNode {
  const [open, { hasGaps, matters: reviews }] = [useOpen(), useReviewMatters(staffing.unitId)];
  const matters = [...useStaffingMatters(staffing), ...reviews].filter(({ count }) => count > 0);
  if (matters.length === 0 && !hasGaps) return null;
  return (
    <Section title={t('waiting')}>
      {hasGaps && <Notice tone="caution" title={t('notChecked')} />}
      <Columns narrowest={NARROWEST_CARD}>
        {matters.map(({ icon, title, detail, destination }, index) => (
          <LinkCard key={index} icon={icon} title={title} detail={detail} onPress={() => open(destination)} />
        ))}
      </Columns>
    </Section>
  );
}

/** The number on the Unit tab. */
export function useWaitingCount(): number {
  const [reviews, orders] = [useReviews().data, useOrderReviews().data];
  return reviewLists.reduce((sum, list) => sum + (reviews?.[list].length ?? 0), orders?.length ?? 0);
}

/** On a charge nurse's first screen, so that assigning starts with one tap. */
export function UnassignedNotice(): ReactNode {
  const [open, { census, units }, staffings] = [useOpen(), useWorkingSet(), useStaffing().data?.units ?? []];
  return staffings.map((staffing) => {
    const [{ unitId }, count] = [staffing, countUnassigned(staffing, census)];
    return (
      count > 0 && (
        <View key={unitId} style={{ paddingBottom: space.s }}>
          <LinkCard
            icon={UserPlus}
            title={t('unassigned', { count })}
            detail={units.find(({ id }) => id === unitId)?.name}
            onPress={() => open({ name: 'Assignments', params: { unitId } })}
          />
        </View>
      )
    );
  });
}
