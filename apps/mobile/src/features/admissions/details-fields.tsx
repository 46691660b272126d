import { type EnteredDetails, patientDetailsSchema } from '@bedside/clinical/admissions';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { ChoiceField } from '../../ui/chips';
import { Bound } from '../../ui/form';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { AllergySheet } from '../patients/allergy-sheet';
import { BirthDateField } from './birth-date-field';
import { t } from './strings';

const { sex, allergyStatus } = patientDetailsSchema.shape;
const sexOptions = sex.options.map((value) => ({ value, label: t(`sex.${value}`) }));
const allergyOptions = allergyStatus.options.map((value) => ({ value, label: t(`allergies.${value}`) }));

function AllergyFields(): ReactNode {
  const { control, setValue } = useFormContext<{ details: EnteredDetails }>();
  const { fields, append, remove } = useFieldArray({ control, name: 'details.allergies' });
  const [isAdding, setAdding] = useState(false);
  return (
    <>
      <Bound control={control} name="details.allergyStatus">
        {(field) => (
          <ChoiceField
            {...field}
            label={t('allergies')}
            options={allergyOptions}
            onChange={(status) => {
              field.onChange(status);
              setAdding(status === 'listed' && fields.length === 0);
            }}
          />
        )}
      </Bound>
      {fields.map(({ id, substance, reaction }, index) => (
        <Card key={id} tone="caution">
          <Row>
            <Text variant="strong" grow>
              {reaction ? `${substance} · ${reaction}` : substance}
            </Text>
            <IconButton
              kind="quiet"
              icon={X}
              label={t('removeAllergy', { substance })}
              onPress={() => remove(index)}
            />
          </Row>
        </Card>
      ))}
      {fields.length > 0 && (
        <Button kind="secondary" icon={Plus} label={t('addAllergy')} onPress={() => setAdding(true)} />
      )}
      {isAdding && (
        <AllergySheet
          onClose={() => setAdding(false)}
          onSave={(allergy) => {
            append(allergy);
            setValue('details.allergyStatus', 'listed', { shouldValidate: true });
          }}
        />
      )}
    </>
  );
}

/** The `details` fields of the surrounding `FormProvider`. */
export function DetailsFields(): ReactNode {
  const { control } = useFormContext<{ details: EnteredDetails }>();
  return (
    <>
      <Bound control={control} name="details.name">
        {(field) => <TextField {...field} kind="name" label={t('name')} hint={t('nameHint')} />}
      </Bound>
      <Bound control={control} name="details.mrn">
        {(field) => <TextField {...field} kind="code" label={t('mrn')} />}
      </Bound>
      <BirthDateField />
      <Bound control={control} name="details.sex">
        {(field) => <ChoiceField {...field} label={t('sex')} options={sexOptions} />}
      </Bound>
      <AllergyFields />
    </>
  );
}
