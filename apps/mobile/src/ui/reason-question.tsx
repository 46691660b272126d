import { reasonSchema } from '@bedside/clinical/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from './button';
import { Bound } from './form';
import { ReasonField } from './reason-field';
import { Sheet } from './sheet';
import { Text } from './text';

const resolver = zodResolver(z.object({ reason: reasonSchema }));

interface ReasonQuestionProps {
  title: string;
  message: string;
  label: string;
  reasons: string[];
  confirmLabel: string;
  onConfirm: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** A `Question` whose answer needs a reason. */
export function ReasonQuestion({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  ...choices
}: ReasonQuestionProps): ReactNode {
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { reason: '' } });
  const confirm = handleSubmit(({ reason }) => onConfirm(reason));
  return (
    <Sheet title={title} onClose={onClose} footer={<Button label={confirmLabel} onPress={confirm} />}>
      <Text>{message}</Text>
      <Bound control={control} name="reason">
        {(field) => <ReasonField {...field} {...choices} />}
      </Bound>
    </Sheet>
  );
}
