import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { oauth } from '@bedside/contract/sign-in';
import type { IdentityProviderSettings } from '@bedside/server/features/sign-in/identity-provider';
import escapeHtml from 'escape-html';
import Provider, { type Adapter, type AdapterPayload } from 'oidc-provider';
import { listen } from '../support/ports.ts';

export interface Account {
  subject: string;
  name: string;
  note: string;
}

export interface IdentityProvider {
  settings: IdentityProviderSettings;
  close: () => void;
}

function signInPage(accounts: Account[]): string {
  const buttons = accounts.map(
    ({ subject, name, note }) =>
      `<button name="subject" value="${escapeHtml(subject)}"><b>${escapeHtml(name)}</b> ${escapeHtml(note)}</button>`,
  );
  return `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
    <title>Hospital sign-on</title><link rel="icon" href="data:,">
    <style>
      body { font: 15px system-ui; max-width: 380px; margin: 20px auto; padding: 0 16px }
      button { display: grid; width: 100%; margin: 6px 0; padding: 9px 14px; font: inherit; text-align: left; cursor: pointer }
    </style>
    <h1>Who are you?</h1><p>This page stands in for the hospital's sign-on.</p>
    <form method="post">${buttons.join('')}</form>`;
}

function memoryAdapter(): Adapter {
  const stored = new Map<string, AdapterPayload>();
  const done: (outcome?: unknown) => Promise<undefined> = async () => undefined;
  return {
    upsert: (id, payload) => done(stored.set(id, payload)),
    find: (id) => Promise.resolve(stored.get(id)),
    findByUid: (uid) => Promise.resolve([...stored.values()].find((payload) => payload.uid === uid)),
    consume: (id) => done(stored.delete(id)),
    destroy: (id) => done(stored.delete(id)),
    findByUserCode: done,
    revokeByGrantId: done,
  };
}

/** A real OpenID Connect provider whose only stand-in part is its login page, which takes a click for a password. */
export async function startIdentityProvider(
  facilityServerUrl: string,
  accounts: Account[],
): Promise<IdentityProvider> {
  const server = createServer();
  const issuer = await listen(server, new URL(facilityServerUrl).hostname);
  const settings = { issuer, clientId: 'bedside-server', clientSecret: randomUUID() };
  const provider = new Provider(issuer, {
    adapter: memoryAdapter,
    clients: [
      {
        client_id: settings.clientId,
        client_secret: settings.clientSecret,
        redirect_uris: [facilityServerUrl + oauth.callbackPath],
        id_token_signed_response_alg: 'ES256',
      },
    ],
    jwks: { keys: [generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomUUID()] },
    features: { devInteractions: { enabled: false } },
    ttl: { AccessToken: 600, IdToken: 600, Interaction: 600, Grant: 86_400, Session: 86_400 },
    findAccount: (_, accountId) => ({ accountId, claims: () => ({ sub: accountId }) }),
  });

  const logIn = async (request: IncomingMessage, response: ServerResponse): Promise<void> => {
    if (request.method === 'GET')
      return void response.setHeader('content-type', 'text/html').end(signInPage(accounts));
    const accountId = new URLSearchParams(await text(request)).get('subject') ?? '';
    const grant = new provider.Grant({ accountId, clientId: settings.clientId });
    grant.addOIDCScope('openid');
    await provider.interactionFinished(request, response, {
      login: { accountId },
      consent: { grantId: await grant.save() },
    });
  };
  const protocol = provider.callback();
  server.on('request', (request, response) => {
    const answer = request.url?.startsWith('/interaction/') ? logIn : protocol;
    answer(request, response).catch(() =>
      response.writeHead(400).end('This sign-on has lapsed. Start again.'),
    );
  });
  return { settings, close: () => server.close().closeAllConnections() };
}
