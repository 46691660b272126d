import type { AppFeature } from '../../shell/feature';
import { Lock } from './lock';
import { t } from './strings';

export const lock: AppFeature = {
  Wrapper: Lock,
  records: { unlock: { describe: () => ({ title: t('record') }) } },
};
