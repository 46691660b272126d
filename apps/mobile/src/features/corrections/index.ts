import type { AppFeature } from '../../shell/feature';
import { RecordScreen } from './record-screen';
import { t } from './strings';

export const corrections: AppFeature = {
  screens: { Record: RecordScreen },
  records: {
    addendum: {
      describe: ({ body }) => ({ title: t('addendum'), detail: body.note }),
      correct: 'in-error-only',
    },
  },
};
