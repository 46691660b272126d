import { defineStrings } from './define-strings';

export const t = defineStrings('shell', {
  signOut: 'Sign out',
  noStorage: "Bedside cannot open this device's storage",
  noStorageHelp:
    'Nothing has been deleted. Restart the app, and if that does not help, take this device to IT.',
});
