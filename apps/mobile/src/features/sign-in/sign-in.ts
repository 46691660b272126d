import { toHttpRequest } from '@bedside/contract/endpoint';
import { findFacility, oauth, type Setup } from '@bedside/contract/sign-in';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import type { Runtime } from '../../shell/runtime';
import { Unreachable } from '../../sync/transport';

export type SignInFailure = 'unreachable' | 'provider-failed' | 'denied';

async function authorize(
  { session, transport, presence }: Runtime,
  { serverUrl, facilityCode }: Setup,
): Promise<SignInFailure | null> {
  // Asked first, so that a dead server or a wrong code is told here and not on a browser's error page.
  const facility = findFacility.output.parse(
    await transport.send({ ...toHttpRequest(findFacility, { code: facilityCode }), serverUrl }),
  );
  await session.saveSetup({ serverUrl, facilityCode: facility.code });

  const redirectUri = makeRedirectUri({ scheme: oauth.appScheme, path: oauth.redirectPath });
  const request = new AuthRequest({
    clientId: oauth.clientId,
    redirectUri,
    usePKCE: true,
    extraParams: { facility: facility.code },
  });
  const result = await request.promptAsync(
    { authorizationEndpoint: serverUrl + oauth.authorizePath },
    {
      // On iOS this keeps the provider's cookie from the next person.
      preferEphemeralSession: true,
      // Android otherwise closes the page when the user switches to an authenticator app.
      showInRecents: true,
    },
  );
  if (result.type === 'error') return result.params.error === 'access_denied' ? 'denied' : 'provider-failed';
  if (result.type === 'success') {
    await session.start({
      code: result.params.code ?? '',
      code_verifier: request.codeVerifier ?? '',
      redirect_uri: redirectUri,
    });
    presence.unlock();
  }
  return null;
}

/** Null once the person has signed in, or has closed the browser without doing so. */
export function signIn(runtime: Runtime, setup: Setup): Promise<SignInFailure | null> {
  return authorize(runtime, setup).catch((error: unknown) => {
    if (error instanceof Unreachable) return 'unreachable';
    throw error;
  });
}
