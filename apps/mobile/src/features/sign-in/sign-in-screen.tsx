import { findFacility, isSafeAddress, readSetupCode } from '@bedside/contract/sign-in';
import { zodResolver } from '@hookform/resolvers/zod';
import ScanHeart from 'lucide-react-native/icons/scan-heart';
import ShieldX from 'lucide-react-native/icons/shield-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { signal } from '../../platform/signal';
import { ScanPrompt } from '../../scanning/scan-prompt';
import { useScanLayer } from '../../scanning/use-scan';
import { useRuntime } from '../../shell/runtime-context';
import { isProblem } from '../../sync/transport';
import { Button } from '../../ui/button';
import { Bound } from '../../ui/form';
import { Icon } from '../../ui/icon';
import { Stack } from '../../ui/layout';
import { Body, Footer, Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { radius, space, useTheme } from '../../ui/theme';
import { toast } from '../../ui/toasts';
import { signIn, type SignInFailure } from './sign-in';
import { t } from './strings';

const isPhone = Platform.OS !== 'web';

const formSchema = z.object({
  serverUrl: z
    .url({ protocol: /^https?$/, error: t('serverInvalid') })
    .refine((url) => __DEV__ || isSafeAddress(url), t('serverNotHttps'))
    .transform((url) => url.replace(/\/+$/, '')),
  facilityCode: findFacility.input.shape.code,
});

function Brand(): ReactNode {
  return (
    <Stack grow style={styles.brand}>
      <View style={[styles.mark, { backgroundColor: useTheme().colors.action }]}>
        <Icon of={ScanHeart} color="onSolid" size={52} />
      </View>
      <Text variant="display" role="heading">
        {t('product')}
      </Text>
      <Text color="muted" center>
        {t('purpose')}
      </Text>
    </Stack>
  );
}

export function SignInScreen(): ReactNode {
  const runtime = useRuntime();
  const known = runtime.session.state.getState().setup;
  const [failure, setFailure] = useState<SignInFailure | null>(null);
  const { control, handleSubmit, setError, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: known,
  });
  const submit = handleSubmit(async (setup) => {
    try {
      setFailure(await signIn(runtime, setup));
    } catch (error) {
      if (!isProblem(error, 'not-found')) throw error;
      setFailure(null);
      setError('facilityCode', { message: error.message });
    }
  });

  useScanLayer('screen', ({ code }) => {
    const setup = readSetupCode(code);
    signal(setup ? 'pass' : 'caution');
    if (!setup) toast.warning(t('notASetupCode'));
    // A browser's server is the one that served it. A phone shows the address before anything is sent to it.
    else reset(isPhone ? setup : { ...known, facilityCode: setup.facilityCode });
  });

  return failure ? (
    <Screen>
      <Body>
        <EmptyState
          icon={failure === 'denied' ? ShieldX : WifiOff}
          title={t(`${failure}.title`)}
          message={t(`${failure}.help`)}
        />
      </Body>
      <Footer>
        <Button label={t('retry')} onPress={submit} />
        <Button kind="quiet" label={t('back')} onPress={() => setFailure(null)} />
      </Footer>
    </Screen>
  ) : (
    <Screen>
      <Body>
        <Brand />
        {isPhone && (
          <Bound control={control} name="serverUrl">
            {(field) => <TextField {...field} kind="url" label={t('server')} />}
          </Bound>
        )}
        <Bound control={control} name="facilityCode">
          {(field) => <TextField {...field} kind="code" label={t('facilityCode')} />}
        </Bound>
      </Body>
      <Footer>
        {known.facilityCode === '' && <ScanPrompt prompt={t('scanSetup')} allowsTyping={false} />}
        <Button label={t('signIn')} onPress={submit} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', justifyContent: 'center', minHeight: 200 },
  mark: { padding: space.l, borderRadius: radius.sheet },
});
