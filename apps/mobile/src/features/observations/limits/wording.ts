import type { Range, VitalLimits } from '@bedside/clinical/observations';
import { t } from '../strings';

export function writeRange([lowest, highest]: Range): string {
  const hasTop = Number.isFinite(highest);
  if (lowest > 0) return t(hasTop ? 'range.both' : 'range.from', { lowest, highest });
  return t(hasTop ? 'range.upTo' : 'range.any', { highest });
}

export function writeGroup({ group, prescribed }: VitalLimits): string {
  const name = t(`group.${group}`);
  return prescribed ? t('withPrescribed', { group: name }) : name;
}
