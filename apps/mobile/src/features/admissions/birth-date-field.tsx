import type { EnteredDetails } from '@bedside/clinical/admissions';
import { parseDay } from '@bedside/clinical/time';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '../../ui/button';
import { Checkbox } from '../../ui/chips';
import { formatDay, useTimes } from '../../ui/format';
import { Row, Stack } from '../../ui/layout';
import { TextField } from '../../ui/text-field';
import { t } from './strings';

/** The form value is null only when "unknown" is ticked. Unparseable input is '', which fails validation. */
export function BirthDateField(): ReactNode {
  const { today } = useTimes();
  const {
    field: { value: birthDate, onChange, ref: inputRef },
    fieldState,
  } = useController<{ details: EnteredDetails }, 'details.birthDate'>({ name: 'details.birthDate' });
  const [input, setInput] = useState(birthDate ?? '');
  const changeInput = (text: string): void => {
    setInput(text);
    onChange(parseDay(text) ?? '');
  };
  const date = birthDate ? formatDay(birthDate) : '';
  return (
    <Stack gap="xs">
      {birthDate !== null && (
        <TextField
          kind="whole"
          label={t('birthDate')}
          placeholder={t('birthDateFormat')}
          hint={birthDate === today ? t('newbornHint', { date }) : date}
          error={fieldState.error && t('birthDateInvalid')}
          inputRef={inputRef}
          value={input}
          onChange={changeInput}
        />
      )}
      <Row>
        <Stack grow>
          <Checkbox
            label={t('birthUnknown')}
            value={birthDate === null}
            onChange={(isUnknown) => (isUnknown ? onChange(null) : changeInput(input))}
          />
        </Stack>
        <Button kind="secondary" label={t('bornToday')} onPress={() => changeInput(today)} />
      </Row>
    </Stack>
  );
}
