import { findFacility, oauth, writeSetupCode } from '@bedside/contract/sign-in';
import { fireEvent, screen } from '@testing-library/react-native';
import { AuthRequest } from 'expo-auth-session';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { http } from 'msw';
import { Platform } from 'react-native';
import {
  aChart,
  cannedServer,
  colleague,
  json,
  me,
  openApp,
  reply,
  SERVER_URL,
  tokens,
  unreachable,
} from '../../../../../test/screens/app';

jest.mock('expo-auth-session', () => ({
  AuthRequest: jest.fn(),
  makeRedirectUri: () => 'bedside://signed-in',
}));

const tap = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));

async function signOn(browserResult, serverUrl = SERVER_URL) {
  jest
    .mocked(AuthRequest)
    .mockImplementation(() => ({ codeVerifier: 'verifier', promptAsync: async () => browserResult }));
  const app = await openApp({ isSignedIn: false });
  await app.scan(writeSetupCode({ serverUrl, facilityCode: 'ALDER' }));
  await tap('Single sign-on');
}
beforeEach(() =>
  reply(findFacility, ({ code }) => ({ code, name: 'Alder Creek Hospital', isLicensed: true })),
);

test('a new phone learns its server from the set-up code, and signs in with PKCE', async () => {
  let grant;
  cannedServer.use(
    http.post(SERVER_URL + oauth.tokenPath, async ({ request }) => {
      grant = await request.text();
      return json(tokens);
    }),
  );
  await signOn({ type: 'success', params: { code: 'one-time' } });
  expect(await screen.findByText('My Patients')).toBeOnTheScreen();
  expect(AuthRequest).toHaveBeenLastCalledWith(
    expect.objectContaining({ usePKCE: true, extraParams: { facility: 'ALDER' } }),
  );
  expect(grant).toContain('code=one-time&code_verifier=verifier');
});

test('a refusal shows "Access denied"', async () => {
  await signOn({ type: 'error', params: { error: 'access_denied' } });
  expect(await screen.findByText('Access denied')).toBeOnTheScreen();
});

test('a server out of reach shows the retry screen', async () => {
  reply(findFacility, unreachable);
  await signOn(null);
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a release build refuses plain HTTP', async () => {
  await openApp({ isSignedIn: false });
  await fireEvent.changeText(screen.getByLabelText('Server address'), 'http://facility.test');
  const release = jest.replaceProperty(globalThis, '__DEV__', false);
  await tap('Single sign-on');
  expect(
    await screen.findByText('The address must start with https://').finally(() => release.restore()),
  ).toBeOnTheScreen();
});

test("screens cannot be captured, and a locked phone opens only to its user's badge", async () => {
  const app = await openApp({ charts: [aChart()] });
  expect(preventScreenCaptureAsync).toHaveBeenCalled();
  expect(jest.mocked(enableAppSwitcherProtectionAsync).mock.calls.length > 0).toBe(Platform.OS === 'ios');

  await fireEvent.press(screen.getByRole('tab', { name: 'More' }));
  await tap('Lock');
  await app.scan(colleague.badge);
  expect(screen.queryAllByRole('tab')).toEqual([]);
  await app.scan(me.badge);
  expect(screen.getByRole('tab', { name: 'More' })).toBeOnTheScreen();
});
