import { text } from '@bedside/clinical/fields';
import { facilitySettingsSchema } from '@bedside/contract/facility';
import { isSafeAddress, oauth } from '@bedside/contract/sign-in';
import { userFieldsSchema } from '@bedside/contract/staff';
import { Command } from 'commander';
import { z } from 'zod';
import { parseWith } from '../../command-line.ts';
import { readEnvironment } from '../../environment.ts';
import { transactOnce } from '../../transact-once.ts';
import { auditAs } from '../audit/audit.ts';
import { type IdentityProviderSettings, saveIdentityProvider } from '../sign-in/identity-provider.ts';
import { createUser } from '../staff/users.ts';
import { facilityWithCode } from './queries.ts';
import { createFacility, facilityCodeSchema } from './set-up.ts';

const ISSUER_ADVICE = 'Give the https:// address that the provider calls its issuer';
const issuerSchema = z.url({ error: ISSUER_ADVICE, abort: true }).refine(isSafeAddress, ISSUER_ADVICE);

/** Not an option, because arguments appear in the process list and the shell history. */
const secretSchema = z.object({
  OIDC_CLIENT_SECRET: z.string("set it in the environment to the identity provider's client secret"),
});

interface ProviderOptions {
  code: string;
  issuer: string;
  clientId: string;
}

interface CreateOptions extends ProviderOptions {
  name: string;
  zone: string;
  adminName: string;
  adminSubject: string;
}

function readProviderSettings({ issuer, clientId }: ProviderOptions): IdentityProviderSettings {
  return { issuer, clientId, clientSecret: readEnvironment(secretSchema).OIDC_CLIENT_SECRET };
}

async function createFacilityWithAdministrator(options: CreateOptions): Promise<void> {
  const { code, name, zone: timeZone, adminName: displayName, adminSubject: authSubject } = options;
  const identityProvider = readProviderSettings(options);
  const publicUrl = await transactOnce(async (ctx) => {
    const facilityId = await createFacility(ctx, { code, name, timeZone, identityProvider });
    await createUser(ctx, facilityId, {
      displayName,
      authSubject,
      role: 'admin',
      badgeBarcode: null,
      unitIds: [],
    });
    const detail = { issuer: options.issuer, name: displayName, subject: authSubject, role: 'admin' };
    await auditAs(ctx, { facilityId, userId: null }, { action: 'create-facility', detail });
    return ctx.services.publicUrl;
  });
  console.log(`Created ${name} with the facility code ${code}.`);
  console.log(`Allow the redirect URI ${publicUrl}${oauth.callbackPath} at the identity provider.`);
  console.log(`Then ${displayName} can sign in at ${publicUrl} and activate the licence.`);
}

async function replaceIdentityProvider(options: ProviderOptions): Promise<void> {
  const settings = readProviderSettings(options);
  await transactOnce(async (ctx) => {
    const { id: facilityId } = await facilityWithCode(ctx, options.code);
    await saveIdentityProvider(ctx, facilityId, settings);
    const detail = { issuer: settings.issuer };
    await auditAs(ctx, { facilityId, userId: null }, { action: 'set-identity-provider', detail });
  });
  console.log(`${options.code} now signs in through ${settings.issuer}.`);
}

function defineProviderCommand(name: string): Command {
  return new Command(name)
    .requiredOption('--code <code>', 'the facility code that staff type', parseWith(facilityCodeSchema))
    .requiredOption('--issuer <url>', "the OpenID Connect provider's issuer", parseWith(issuerSchema))
    .requiredOption('--client-id <id>', "this server's client ID at the provider", parseWith(text(255)))
    .addHelpText('after', '\nThe client secret is read from OIDC_CLIENT_SECRET in the environment.');
}

const userFields = userFieldsSchema.shape;

export const facilityCommands: Command[] = [
  defineProviderCommand('create')
    .description('Create a facility with its identity provider and first administrator.')
    .requiredOption('--name <name>', "the facility's name", parseWith(facilitySettingsSchema.shape.name))
    .requiredOption('--zone <zone>', "the facility's time zone, such as America/New_York")
    .requiredOption('--admin-name <name>', "the administrator's name", parseWith(userFields.displayName))
    .requiredOption(
      '--admin-subject <sub>',
      "the administrator's `sub` claim",
      parseWith(userFields.authSubject),
    )
    .action(createFacilityWithAdministrator),
  defineProviderCommand('set-identity-provider')
    .description("Replace a facility's identity provider or its client secret.")
    .action(replaceIdentityProvider),
];
