import { gapIn, isHighAlert, type Product, tallMan } from '@bedside/clinical/drugs';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { Row, Stack } from '../../ui/layout';
import { Pill } from '../../ui/pill';
import { Text } from '../../ui/text';
import { t } from './strings';
import { useFormulary } from './use-formulary';
import { writePackaging } from './wording';

export function ProductCard({ product, onPress }: { product: Product; onPress: () => void }): ReactNode {
  const gap = gapIn(product);
  const flags = [
    isHighAlert(product, useFormulary().terms) && t('highAlert'),
    gap !== null && t(`gap.${gap}`),
  ].filter((flag) => flag !== false);
  const details = [writePackaging(product), t('barcodeCount', { count: product.barcodes.length })];
  return (
    <Card onPress={onPress}>
      <Stack gap="none">
        <Text variant="strong">{tallMan(product.name)}</Text>
        <Text variant="caption" color="muted">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Stack>
      {flags.length > 0 && (
        <Row wrap gap="xs">
          {flags.map((flag) => (
            <Pill key={flag} tone="caution" label={flag} />
          ))}
        </Row>
      )}
    </Card>
  );
}
