import { formatDuration } from '../../ui/format';
import { t } from './strings';

export function writeRepeat(everyMinutes: number | null): string {
  return everyMinutes === null ? t('once') : t('every', { interval: formatDuration(everyMinutes) });
}

export function titled(what: string, { title }: { title: string }): string {
  return t('titled', { what, title });
}
