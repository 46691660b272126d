import { defineStrings } from '../../shell/define-strings';

export const t = defineStrings('sign-in', {
  product: 'Bedside',
  purpose: 'The right care for the right patient.',
  server: 'Server address',
  serverInvalid: 'Type the whole address, such as https://bedside.example.org',
  serverNotHttps: 'The address must start with https://',
  scanSetup: 'Or scan the set-up code',
  notASetupCode: 'That is not a set-up code. Sign in with Single sign-on.',
  facilityCode: 'Facility code',
  signIn: 'Single sign-on',
  retry: 'Retry',
  back: 'Back',
  'unreachable.title': 'The server did not answer',
  'unreachable.help': 'Check the Wi-Fi and try again. Records that wait on this phone are safe.',
  'provider-failed.title': "The hospital's sign-on did not answer",
  'provider-failed.help': 'Try again. If it keeps failing, call IT.',
  'denied.title': 'Access denied',
  'denied.help': 'This account cannot use Bedside at this facility. Ask your administrator.',
});
