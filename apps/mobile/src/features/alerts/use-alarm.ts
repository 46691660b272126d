import { type Alert, type AlertPriority, soundsFor } from '@bedside/clinical/alerts';
import { useEffect, useMemo, useRef } from 'react';
import critical from '../../../assets/sounds/alert_critical.wav';
import high from '../../../assets/sounds/alert_high.wav';
import medium from '../../../assets/sounds/alert_medium.wav';
import { playSound } from '../../platform/signal';
import { vibrate } from '../../platform/vibrate';
import { useIsOnline } from '../../shell/runtime-context';
import { useWorkingSet } from '../../sync/use-working-set';
import { toast } from '../../ui/toasts';
import { useResponsiblePatientIds } from '../assignments/use-duty';
import { t } from './strings';
import { useAlertsQuery } from './use-alerts';

const alarms: Record<AlertPriority, { sound?: number; vibration: number[]; repeatMs?: number }> = {
  critical: { sound: critical, vibration: [0, 500, 150, 500, 150, 500, 150, 500], repeatMs: 15_000 },
  high: { sound: high, vibration: [0, 400, 200, 400], repeatMs: 60_000 },
  medium: { sound: medium, vibration: [0, 300] },
  low: { vibration: [0, 100] },
};

/** The toast shows on a locked phone too, so it says nothing but the priority. */
function ring(priority: AlertPriority): void {
  const { sound, vibration } = alarms[priority];
  if (sound !== undefined) playSound(sound).catch(() => undefined);
  vibrate(vibration);
  toast.warning(t(`toast.${priority}`));
}

function notificationOf({ id, notifiedAt }: Alert): string {
  return `${id}/${notifiedAt}`;
}

/** Keeps the alert list fresh, and rings for each alert that is for this user until someone answers it. */
export function useAlarm(): void {
  const [{ me }, ownPatientIds, isOnline] = [useWorkingSet(), useResponsiblePatientIds(), useIsOnline()];
  const alerts = useAlertsQuery({}).data?.alerts;
  const sounding = useMemo(
    () => alerts?.filter((alert) => soundsFor(alert, me, ownPatientIds)) ?? [],
    [alerts, me, ownPatientIds],
  );
  const heard = useRef<string[]>([]);

  useEffect(() => {
    const news = sounding.find((alert) => !heard.current.includes(notificationOf(alert)));
    heard.current = sounding.map(notificationOf);
    if (news) ring(news.priority);
  }, [sounding]);

  // Offline the nurse could not answer, and so could never stop it.
  const loudest = isOnline ? sounding[0]?.priority : undefined;
  useEffect(() => {
    if (!loudest || !alarms[loudest].repeatMs) return;
    const timer = setInterval(() => ring(loudest), alarms[loudest].repeatMs);
    return () => clearInterval(timer);
  }, [loudest]);
}
