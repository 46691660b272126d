import type { Relative } from '@bedside/clinical/infants';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { t } from './strings';

interface BandCardProps {
  relation: Relative['relation'];
  wearer: string;
  identifiers?: string;
  isScanned: boolean;
}

/** One of the two bands of a pair. */
export function BandCard({ relation, wearer, identifiers, isScanned }: BandCardProps): ReactNode {
  return (
    <Card>
      <Row gap="m">
        <Icon of={isScanned ? CircleCheck : CircleDashed} color={isScanned ? 'pass' : 'muted'} size={28} />
        <Stack gap="none" grow>
          <Text variant="label" color={isScanned ? 'pass' : 'muted'}>
            {t(isScanned ? 'bandScanned' : 'bandAwaited', { relation: t(`relation.${relation}`) })}
          </Text>
          <Text variant="strong">{wearer}</Text>
          {identifiers ? <Text variant="caption">{identifiers}</Text> : null}
        </Stack>
      </Row>
    </Card>
  );
}
