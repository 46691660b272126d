import { defineStrings } from '../../shell/define-strings';

export const t = defineStrings('lock', {
  locked: 'Locked',
  inUseBy: '{{name}} is signed in. Alerts still sound, and nothing typed is lost.',
  scanBadge: 'Scan your badge to unlock',
  wrongBadge: "That is not {{name}}'s badge",
  triesLeft_one: 'One more wrong badge and only signing in will unlock.',
  triesLeft_other: '{{count}} tries left. Anyone else signs in below.',
  tooMany: 'Too many wrong badges',
  mustSignIn: 'Sign in to unlock.',
  signIn: 'Sign in',
  record: 'Badge shown to unlock',
});
