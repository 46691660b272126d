import { type AlertPriority, HELP_CALL, isSilent, isUnanswered } from '@bedside/clinical/alerts';
import type { Patient } from '@bedside/clinical/patients';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import type { IconShape } from '../../ui/icon';
import { Pill } from '../../ui/pill';
import type { Tone } from '../../ui/theme';
import { t } from './strings';
import { useAlerts } from './use-alerts';

export const priorityLooks: Record<AlertPriority, { tone: Tone; icon: IconShape; solid?: boolean }> = {
  critical: { tone: 'urgent', icon: Siren, solid: true },
  high: { tone: 'urgent', icon: BellRing },
  medium: { tone: 'caution', icon: Bell },
  low: { tone: 'neutral', icon: Bell },
};

/** A patient's most urgent alert, ticked once someone has it in hand, and how many others there are. */
export function AlertPills({ patient }: { patient: Pick<Patient, 'id'> }): ReactNode {
  const [first, ...others] = useAlerts().filter(({ patientId }) => patientId === patient.id);
  if (!first) return null;
  const words = first.type === HELP_CALL ? t('helpRecord') : first.words;
  const isAnotherWaiting = others.some((alert) => isUnanswered(alert) && !isSilent(alert));
  return (
    <>
      <Pill
        {...priorityLooks[first.priority]}
        {...(!isUnanswered(first) && { icon: Check, solid: false })}
        label={t('pill', { priority: t(`priority.${first.priority}`), words })}
      />
      {others.length > 0 && (
        <Pill
          tone={isAnotherWaiting ? 'urgent' : 'neutral'}
          label={t('morePills', { count: others.length })}
        />
      )}
    </>
  );
}
