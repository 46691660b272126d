import { type Allergy, allergySchema } from '@bedside/clinical/patients';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../ui/button';
import { ChoiceField } from '../../ui/chips';
import { Bound } from '../../ui/form';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { t } from './strings';

interface AllergySheetProps {
  onSave: (allergy: Allergy) => void | Promise<void>;
  onClose: () => void;
}

const categories = (['medication', 'food', 'environment'] as const).map((value) => ({
  value,
  label: t(`category.${value}`),
}));

export function AllergySheet({ onSave, onClose }: AllergySheetProps): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(allergySchema),
    defaultValues: { substance: '', category: 'medication', reaction: null },
  });
  const save = handleSubmit(async (allergy) => {
    await onSave(allergy);
    onClose();
  });
  return (
    <Sheet title={t('addAllergy')} onClose={onClose} footer={<Button label={t('save')} onPress={save} />}>
      <Bound control={control} name="substance">
        {(field) => <TextField {...field} kind="name" label={t('substance')} autoFocus />}
      </Bound>
      <Bound control={control} name="category">
        {(field) => <ChoiceField {...field} label={t('category')} options={categories} />}
      </Bound>
      <Bound control={control} name="reaction">
        {(field) => (
          <TextField
            {...field}
            label={t('reaction')}
            value={field.value ?? ''}
            onChange={(text) => field.onChange(text.trimStart() || null)}
          />
        )}
      </Bound>
    </Sheet>
  );
}
