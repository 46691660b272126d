import { type ReactNode, useState } from 'react';
import { ChoiceField } from './chips';
import type { InputProps } from './field';
import { Stack } from './layout';
import { t } from './strings';
import { TextField } from './text-field';

/** The usual reasons as chips, and "Other" for the rest. The value is the reason in words, or empty. */
export function ReasonField({
  reasons,
  value,
  onChange,
  label,
  hint,
  error,
  otherLabel = t('otherReason'),
}: InputProps<string> & { reasons: string[]; otherLabel?: string }): ReactNode {
  const other = t('other');
  const [hasChosenOther, setChosenOther] = useState(false);
  const isOther = hasChosenOther || (value !== '' && !reasons.includes(value));
  const choose = (reason: string): void => {
    if (reason === other && isOther) return;
    setChosenOther(reason === other);
    onChange(reason === other ? '' : reason);
  };
  return (
    <Stack gap="s">
      <ChoiceField
        label={label}
        hint={hint}
        error={isOther ? undefined : error}
        options={[...reasons, other].map((reason) => ({ value: reason, label: reason }))}
        value={isOther ? other : value}
        onChange={choose}
      />
      {isOther && (
        <TextField
          label={otherLabel}
          value={value}
          onChange={onChange}
          error={error}
          autoFocus={hasChosenOther}
        />
      )}
    </Stack>
  );
}
