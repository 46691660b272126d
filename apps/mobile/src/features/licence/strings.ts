import { defineStrings } from '../../shell/define-strings';

export const t = defineStrings('licence', {
  title: 'Licence',
  inactive: 'Facility licence inactive',
  notActivated: '{{facility}} has no licence yet.',
  ended: 'The licence of {{facility}} ended on {{day}}.',
  askAdministrator: "Ask your administrator, and follow your unit's downtime procedure until then.",
  stillSending: 'Records that are saved on this phone are still sent.',
  checkAgain: 'Check again',
  signOut: 'Sign out',
  activeUntil: 'Active until {{day}}',
  warning_zero: 'The licence ends today',
  warning_one: 'The licence ends tomorrow',
  warning_other: 'The licence ends in {{count}} days',
  warningHelp: 'After {{day}} nobody can use Bedside until an administrator renews it.',
  key: 'Licence key',
  keyHint: 'Ask the publisher for a key for {{code}} at {{server}}, and paste it here.',
  activate: 'Activate licence',
  renew: 'Renew licence',
});
