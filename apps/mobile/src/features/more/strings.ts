import { defineStrings } from '../../shell/define-strings';

export const t = defineStrings('more', {
  more: 'More',
  'role.nurse': 'Nurse',
  'role.charge': 'Charge nurse',
  'role.admin': 'Administrator',
  lock: 'Lock',
  signOut: 'Sign out',
});
