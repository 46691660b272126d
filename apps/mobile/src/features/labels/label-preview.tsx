import { type Label, labelLines } from '@bedside/clinical/labels';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, space, themes } from '../../ui/theme';
import { t } from './strings';

/** Dark on white at night too, or scanners could not read it. */
const { surface: paper, ink } = themes.light.colors;

export function LabelPreview({ label }: { label: Label }): ReactNode {
  return (
    <Stack role="figure" aria-label={t('labelOf', { code: label.code })} style={styles.paper}>
      <Text variant="heading" style={styles.ink}>
        {label.name}
      </Text>
      <Row top gap="l">
        <QRCode value={label.code} size={100} />
        <Text variant="caption" grow style={styles.ink}>
          {labelLines(label).join('\n')}
        </Text>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: paper, borderRadius: radius.field, padding: space.l },
  ink: { color: ink },
});
