import { addMinutes } from '@bedside/clinical/time';
import type { TokenResponse } from '@bedside/contract/sign-in';
import { startSession } from '@bedside/server/features/sign-in/sessions';
import type { Ward } from '../support/ward.ts';
import type { Credentials } from './api-fixture.ts';

type Invalidate = (ward: Ward, valid: TokenResponse) => Promise<Credentials | null>;

/** Each function derives, from a user's valid tokens, credentials that must grant nothing. */
export const invalidCredentials = Object.entries<Invalidate>({
  'no token': async () => null,
  'an expired token': async (ward, { user }) => {
    const expired = await ward.run((ctx) => startSession({ ...ctx, now: addMinutes(ctx.now, -16) }, user.id));
    return { ...expired, upload_grant: expired.access_token };
  },
  'a token for another use': async (_, valid) => ({
    access_token: valid.upload_grant,
    upload_grant: valid.refresh_token,
  }),
  'a deactivated user': async ({ db }, valid) => {
    await db.updateTable('users').set({ active: false }).where('id', '=', valid.user.id).execute();
    return valid;
  },
  'a lost phone': async ({ db }, valid) => {
    await db
      .updateTable('sessions')
      .set({ endedAs: 'lost-phone' })
      .where('userId', '=', valid.user.id)
      .execute();
    return valid;
  },
});
