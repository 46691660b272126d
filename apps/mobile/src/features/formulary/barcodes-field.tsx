import { normalisedCodes } from '@bedside/clinical/barcodes';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScanPrompt } from '../../scanning/scan-prompt';
import { useScan } from '../../scanning/use-scan';
import { Button, IconButton } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { toast } from '../../ui/toasts';
import { t } from './strings';
import { writeCode } from './wording';

interface BarcodesFieldProps {
  value: string[];
  onChange: (barcodes: string[]) => void;
  /** The form holds this, so that a code that was typed but not added is still saved. */
  typed: string;
  onType: (code: string) => void;
}

export function BarcodesField({ value, onChange, typed, onType }: BarcodesFieldProps): ReactNode {
  const add = (code: string): boolean => {
    const codes = normalisedCodes(code);
    if (codes.length === 0) toast.warning(t('damaged'));
    else onChange([...new Set([...value, ...codes])]);
    return codes.length > 0;
  };
  const addTyped = (): void => {
    if (add(typed)) onType('');
  };
  useScan(({ code }) => void add(code));
  return (
    <Section title={t('barcodes')}>
      <Card>
        {value.map((code) => (
          <Row key={code}>
            <Text variant="strong" grow>
              {writeCode(code)}
            </Text>
            <IconButton
              kind="quiet"
              icon={X}
              label={t('removeCode', { code })}
              onPress={() => onChange(value.filter((other) => other !== code))}
            />
          </Row>
        ))}
        <ScanPrompt prompt={t('scanToAdd')} allowsTyping={false} />
        <TextField kind="code" label={t('typedCode')} value={typed} onChange={onType} onSubmit={addTyped} />
        {typed.trim() !== '' && (
          <Button kind="secondary" icon={Plus} label={t('addCode')} onPress={addTyped} />
        )}
      </Card>
    </Section>
  );
}
