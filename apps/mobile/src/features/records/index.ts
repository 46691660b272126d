import type { Id } from '@bedside/clinical/fields';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { type AppFeature, NURSING_ROLES } from '../../shell/feature';
import { FailedRecordsNotice, OutboxScreen, UnsentCountPill } from './outbox-screen';
import { t } from './strings';
import { SyncToasts } from './sync-toasts';

declare module '../../shell/routes' {
  interface Routes {
    Outbox: undefined;
    /** One record with its versions, where it can be corrected. */
    Record: { patientId: Id; recordId: Id };
  }
}

export const records: AppFeature = {
  screens: { Outbox: OutboxScreen },
  menu: [
    {
      label: t('outbox'),
      icon: CloudUpload,
      roles: NURSING_ROLES,
      section: 'shift',
      destination: { name: 'Outbox' },
      Status: UnsentCountPill,
    },
  ],
  HomeNotice: FailedRecordsNotice,
  Listener: SyncToasts,
};
