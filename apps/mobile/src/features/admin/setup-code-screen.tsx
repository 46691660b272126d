import { writeSetupCode } from '@bedside/contract/sign-in';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useRuntime } from '../../shell/runtime-context';
import { useWorkingSet } from '../../sync/use-working-set';
import { Card } from '../../ui/card';
import { Field } from '../../ui/field';
import { Body, Header, Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { radius, space, themes } from '../../ui/theme';
import { t } from './strings';

export function SetupCodeScreen(): ReactNode {
  const { serverUrl } = useRuntime().session.state.getState().setup;
  const facilityCode = useWorkingSet().facility.code;
  return (
    <Screen>
      <Header title={t('setupCode')} />
      <Body>
        <View role="img" aria-label={t('setupCode')} style={styles.quietZone}>
          <QRCode value={writeSetupCode({ serverUrl, facilityCode })} size={232} />
        </View>
        <Text color="muted" center>
          {t('setupHelp')}
        </Text>
        <Card>
          <Field label={t('server')}>
            <Text selectable>{serverUrl}</Text>
          </Field>
          <Field label={t('facilityCode')}>
            <Text selectable>{facilityCode}</Text>
          </Field>
        </Card>
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // White in the dark theme too, because scanners need a light margin.
  quietZone: {
    alignSelf: 'center',
    padding: space.xl,
    borderRadius: radius.card,
    backgroundColor: themes.light.colors.surface,
  },
});
