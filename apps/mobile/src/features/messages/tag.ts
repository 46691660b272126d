import type { Id } from '@bedside/clinical/fields';
import type { Tag } from '@bedside/clinical/messages';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import PillIcon from 'lucide-react-native/icons/pill';
import TestTube from 'lucide-react-native/icons/test-tube';
import type { Destination } from '../../shell/routes';
import type { IconShape } from '../../ui/icon';
import { t } from './strings';

export function tagLook({ contextType, orderKind, subject }: Tag): { icon: IconShape; label: string } {
  const icons = { patient: ClipboardList, alert: BellRing, order: orderKind === 'lab' ? TestTube : PillIcon };
  return { icon: icons[contextType], label: subject ?? t(`tag.${contextType}`) };
}

export function tagDestination(
  { contextType, contextId, orderKind }: Tag,
  patientId: Id | null,
): Destination {
  if (contextType === 'alert' || patientId === null) return { name: 'Alert', params: { alertId: contextId } };
  if (contextType === 'patient') return { name: 'Chart', params: { patientId } };
  if (orderKind === 'lab') return { name: 'Chart', params: { patientId, tab: 'specimens' } };
  return { name: 'Order', params: { patientId, orderId: contextId } };
}

export function newThreadAbout(patientId: Id): Destination {
  return { name: 'NewThread', params: { patientId, contextType: 'patient', contextId: patientId } };
}
