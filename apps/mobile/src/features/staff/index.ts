import type { Id } from '@bedside/clinical/fields';
import type { AppFeature } from '../../shell/feature';
import { StaffScreen } from './staff-screen';
import { UserScreen } from './user-screen';

declare module '../../shell/routes' {
  interface Routes {
    Staff: undefined;
    /** Without `userId` it adds a user. */
    User: { userId?: Id };
  }
}

export const staff: AppFeature = { screens: { Staff: StaffScreen, User: UserScreen } };
