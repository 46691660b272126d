import { reasonSchema } from '@bedside/clinical/fields';
import { containerKind, containerNames, labTextSchema } from '@bedside/clinical/specimens';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { ChoiceField, type Option } from '../../ui/chips';
import { Bound } from '../../ui/form';
import { ReasonField } from '../../ui/reason-field';
import { t } from './strings';
import type { ChosenContainer, ScannedTube } from './use-tube-scans';

/** The one that was ordered comes first, under the order's own name for it. */
export function containerOptions(ordered: string | null): Option<string>[] {
  const others = Object.entries(containerNames).flatMap(([kind, name]) =>
    kind === containerKind(ordered) ? [] : [name],
  );
  const names = new Set([...(ordered ? [ordered] : []), ...others, t('otherContainer')]);
  return [...names].map((name) => ({ value: name, label: name }));
}

interface ContainerForm {
  fields: ReactNode;
  isDirty: boolean;
  submit: (onValid: (chosen: ChosenContainer) => unknown) => Promise<unknown>;
}

/** A container, with a reason if it is not the one that was ordered. */
export function useContainerForm(
  ordered: string | null,
  initial: Pick<ScannedTube, 'container' | 'containerReason'>,
): ContainerForm {
  const differs = (container: string): boolean => ordered !== null && container !== ordered;
  const schema = z
    .object({ container: z.string(), containerReason: z.string() })
    .transform(({ container, containerReason }) => ({
      container,
      containerReason: differs(container) ? containerReason : null,
    }))
    .pipe(z.object({ container: labTextSchema, containerReason: reasonSchema.nullable() }));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { container: initial.container ?? '', containerReason: initial.containerReason ?? '' },
  });
  const needsReason = differs(useWatch({ control, name: 'container' }));
  const fields = (
    <>
      <Bound control={control} name="container">
        {(field) => (
          <ChoiceField
            {...field}
            label={t('container')}
            // The long list folds away, so that the reason comes into view.
            options={containerOptions(ordered).filter(
              ({ value }) => !needsReason || [ordered, field.value].includes(value),
            )}
          />
        )}
      </Bound>
      {needsReason && (
        <Bound control={control} name="containerReason">
          {(field) => (
            <ReasonField {...field} label={t('whyContainer')} reasons={t('containerReasons').split('|')} />
          )}
        </Bound>
      )}
    </>
  );
  return {
    fields,
    isDirty: formState.isDirty,
    submit: (onValid) => handleSubmit((chosen) => onValid(chosen))(),
  };
}
