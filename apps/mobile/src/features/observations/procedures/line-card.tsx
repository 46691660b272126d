import { deviceNames, type Line } from '@bedside/clinical/observations';
import type { PropsWithChildren, ReactNode } from 'react';
import { Card } from '../../../ui/card';
import { useTimes } from '../../../ui/format';
import { Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { t } from '../strings';

/** Its children are its buttons. */
export function LineCard({ line, children }: PropsWithChildren<{ line: Line }>): ReactNode {
  const { when } = useTimes();
  const { device, site, placedAt, daysInPlace } = line;
  return (
    <Card role="group" aria-label={deviceNames[device]}>
      <Row>
        <Stack gap="none" grow>
          <Text variant="heading">{deviceNames[device]}</Text>
          <Text>{site}</Text>
          <Text variant="strong" color="action">
            {daysInPlace === 0 ? t('underADay') : t('daysInPlace', { count: daysInPlace })}
          </Text>
          <Text variant="caption" color="muted">
            {t('placedAt', { when: when(placedAt) })}
          </Text>
        </Stack>
        {children}
      </Row>
    </Card>
  );
}
