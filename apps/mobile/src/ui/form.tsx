import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, type RefCallback, useEffect, useState } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
  type UseFormSetError,
} from 'react-hook-form';
import { z } from 'zod';
import { ServerProblem } from '../sync/transport';
import { DiscardQuestion } from './sheet';

/** For an optional text field. Pipe it into the nullable schema of the value. */
export const blankToNull = z.string().transform((typed) => typed.trim() || null);

interface BoundField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  onBlur: () => void;
  error: string | undefined;
  inputRef: RefCallback<unknown>;
}

interface BoundProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> {
  control: Control<Values, unknown, Output>;
  name: Name;
  children: (field: BoundField<FieldPathValue<Values, Name>>) => ReactNode;
}

/** Binds any of our inputs to one field of a react-hook-form form. */
export function Bound<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  children,
}: BoundProps<Values, Name, Output>): ReactNode {
  const {
    field: { value, onChange, onBlur, ref: inputRef },
    fieldState,
  } = useController({ control, name });
  return children({ value, onChange, onBlur, inputRef, error: fieldState.error?.message });
}

/** Shows `error` beside its field if the server blamed one of `fields`. Otherwise it rethrows `error`. */
export function showFieldError<Values extends FieldValues>(
  error: unknown,
  setError: UseFormSetError<Values>,
  fields: FieldPath<Values>[],
): void {
  if (!(error instanceof ServerProblem)) throw error;
  const field = fields.find((name) => name === error.field);
  if (!field) throw error;
  setError(field, { message: error.message }, { shouldFocus: true });
}

/** Asks before a screen with unsaved entries is left. Once `isDone`, it leaves without asking. */
export function LeaveGuard({ isDirty, isDone }: { isDirty: boolean; isDone: boolean }): ReactNode {
  const navigation = useNavigation();
  const [attempt, setAttempt] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty && !isDone, ({ data }) => setAttempt(data.action));
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);
  return (
    attempt && (
      <DiscardQuestion onConfirm={() => navigation.dispatch(attempt)} onClose={() => setAttempt(null)} />
    )
  );
}
