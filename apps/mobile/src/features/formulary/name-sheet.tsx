import { type DrugTerm, suggestNames, tallMan } from '@bedside/clinical/drugs';
import { text } from '@bedside/clinical/fields';
import { addDrugTerm } from '@bedside/contract/formulary';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useRuntime } from '../../shell/runtime-context';
import { Button } from '../../ui/button';
import { ChoiceField, MultiChoiceField } from '../../ui/chips';
import { Bound } from '../../ui/form';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { toast } from '../../ui/toasts';
import { t } from './strings';
import { useFormulary } from './use-formulary';

const MEANINGS = ['spelling', 'ingredient', 'none'] as const;
const meanings = MEANINGS.map((value) => ({ value, label: t(`meaning.${value}`) }));

const formSchema = z
  .object({
    name: text(100),
    meaning: z.enum(MEANINGS),
    means: z.array(z.string()),
    classes: z.array(z.string()),
  })
  .refine(({ meaning, means }) => meaning !== 'spelling' || means.length > 0, {
    path: ['means'],
    message: t('chooseOne'),
  })
  .transform(({ name, meaning, means, classes }): DrugTerm => {
    if (meaning === 'ingredient') return { kind: 'ingredient', name, classes };
    return { kind: 'spelling', name, means: meaning === 'spelling' ? means : [] };
  });

/** Teaches the facility's drug table one name. */
export function NameSheet({ spelling, onClose }: { spelling: string; onClose: () => void }): ReactNode {
  const { session } = useRuntime();
  const { terms } = useFormulary();
  const [search, setSearch] = useState('');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: spelling, meaning: 'spelling', means: [], classes: [] },
  });
  const [name, meaning] = useWatch({ control, name: ['name', 'meaning'] });
  const list = meaning === 'spelling' ? 'means' : 'classes';
  const suggested = suggestNames(search || name, { terms, isClassOnly: list === 'classes' });
  const save = handleSubmit(async (term) => {
    await session.call(addDrugTerm, { term });
    toast.success(t('nameSaved'));
    onClose();
  });
  return (
    <Sheet
      title={spelling ? t('whatIs', { spelling }) : t('addName')}
      onClose={onClose}
      footer={<Button label={t('save')} onPress={save} />}
    >
      {spelling === '' && (
        <Bound control={control} name="name">
          {(field) => <TextField {...field} kind="code" label={t('spelling')} autoFocus />}
        </Bound>
      )}
      <Bound control={control} name="meaning">
        {(field) => <ChoiceField {...field} label={t('meaning')} options={meanings} />}
      </Bound>
      {meaning === 'none' ? (
        <Notice tone="caution" title={t('beSure')} message={t('notADrugHelp')} />
      ) : (
        <Bound key={list} control={control} name={list}>
          {({ error, ...field }) => {
            const options = [...new Set([...suggested, ...field.value])].map((value) => ({
              value,
              label: tallMan(value),
            }));
            return (
              <>
                <TextField
                  kind="code"
                  label={t(`find.${list}`)}
                  error={error}
                  value={search}
                  onChange={setSearch}
                />
                {options.length > 0 && <MultiChoiceField {...field} label={t('matches')} options={options} />}
              </>
            );
          }}
        </Bound>
      )}
    </Sheet>
  );
}
