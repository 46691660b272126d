import { getPushGateway, getPushStatus, registerDevice, setPushGateway } from '@bedside/contract/push';
import { allow } from '../../access/policy.ts';
import { command, query, type Route } from '../../http/route.ts';
import { audit } from '../audit/audit.ts';
import { claimDevice } from './devices.ts';
import { describeGateway, isPushOn, saveGateway } from './settings.ts';

export const pushRoutes: Route[] = [
  query(getPushStatus, allow.nurses, async (ctx) => ({ isOn: await isPushOn(ctx) })),
  command(registerDevice, allow.nurses, async (ctx, { token }) => {
    await claimDevice(ctx, token);
    await audit(ctx, { action: 'register-push-device' });
  }),
  query(getPushGateway, allow.administrators, describeGateway),
  command(setPushGateway, allow.administrators, saveGateway),
];
