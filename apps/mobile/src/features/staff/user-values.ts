import type { InputOf } from '@bedside/contract/endpoint';
import { badgeSchema, type updateUser, type User, userFieldsSchema } from '@bedside/contract/staff';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { blankToNull } from '../../ui/form';

export const userFormSchema = userFieldsSchema.omit({ badgeBarcode: true }).extend({
  newBadge: blankToNull.pipe(badgeSchema.nullable()),
  removesBadge: z.boolean(),
  version: z.int(),
});

type FormInput = z.input<typeof userFormSchema>;
type FormOutput = z.output<typeof userFormSchema>;
export type UserControl = Control<FormInput, unknown, FormOutput>;

export function toFormValues(user: User | undefined): FormInput {
  return {
    displayName: user?.displayName ?? '',
    authSubject: user?.authSubject ?? '',
    role: user?.role ?? 'nurse',
    unitIds: user?.unitIds ?? [],
    version: user?.version ?? 0,
    newBadge: '',
    removesBadge: false,
  };
}

export function toUserFields({
  newBadge,
  removesBadge,
  ...fields
}: FormOutput): Omit<InputOf<typeof updateUser>, 'userId' | 'active'> {
  const keepsStoredBadge = newBadge === null && !removesBadge;
  return keepsStoredBadge ? fields : { ...fields, badgeBarcode: newBadge };
}
