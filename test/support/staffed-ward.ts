import type { Alert, AlertAction } from '@bedside/clinical/alerts';
import { actOnAlert, getAlert, getAlerts } from '@bedside/contract/alerts';
import { people, type Who } from '../stand-ins/invented-facility.ts';
import type { Ward } from './ward.ts';

/** Admits one patient of `nurse`, signs staff in, and gives short ways to read and answer alerts. */
export async function staffWard(ward: Ward, signedIn: Who[] = ['nurse', 'colleague', 'charge']) {
  const patient = await ward.admit();
  await Promise.all(signedIn.map(ward.tokensOf));
  const alerts = async (who: Who = 'nurse') => (await ward.as(who).call(getAlerts, {})).alerts;
  return {
    patient,
    alerts,
    /** The one unresolved alert. */
    alert: async (who: Who = 'nurse') => {
      const [only, ...others] = await alerts(who);
      if (!only || others.length > 0)
        throw new Error(`Expected one alert, found ${only ? 'several' : 'none'}`);
      return only;
    },
    reread: ({ id }: Alert) => ward.as('nurse').call(getAlert, { alertId: id }),
    act: (who: Who, { id, version }: Alert, action: AlertAction, note?: string) =>
      ward.as(who).call(actOnAlert, { alertId: id, version, action, note }),
    notified: ({ notifiedUserIds }: Alert) =>
      (Object.keys(people) as Who[]).filter((who) => notifiedUserIds.includes(ward.facility.userIds[who])),
    wait: async (minutes: number) => {
      ward.clock.advanceMinutes(minutes);
      await ward.server.sweep();
    },
  };
}
