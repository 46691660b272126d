import { defineStrings } from './define-strings';

export const t = defineStrings('shell', {
  crashed: 'This screen ran into a fault',
  crashedHelp: 'Everything that you saved is safe, and will still be sent.',
  tryAgain: 'Try again',
  goBack: 'Go back',
  signOut: 'Sign out',
  'section.shift': 'My shift',
  'section.unit': 'My unit',
  'section.connections': 'Connections',
  'section.safety': 'Safety',
  noStorage: "Bedside cannot open this device's storage",
  noStorageHelp:
    'Nothing has been deleted. Restart the app, and if that does not help, take this device to IT.',
});
