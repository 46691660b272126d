import type { PropsWithChildren, ReactNode } from 'react';
import { Stack } from './layout';
import { Text } from './text';

export interface Labelled {
  label: string;
  hint?: string;
  error?: string;
}

/** What every input takes. `Bound` supplies all but the label from a form. */
export interface InputProps<Value, Chosen = Value> extends Labelled {
  value: Value;
  onChange: (value: Chosen) => void;
}

/** An input's label above it, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  grow,
  children,
}: PropsWithChildren<Labelled & { grow?: boolean }>): ReactNode {
  return (
    <Stack gap="xs" grow={grow}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      {children}
      {error ? (
        <Text variant="label" color="stop" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
