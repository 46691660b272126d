import type { Id } from '@bedside/clinical/fields';
import type { AppFeature } from '../../shell/feature';

declare module '../../shell/routes' {
  interface Routes {
    Alert: { alertId: Id };
    PushGateway: undefined;
  }
}

export const alerts: AppFeature = {};
