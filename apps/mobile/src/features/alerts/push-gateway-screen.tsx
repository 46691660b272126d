import {
  gatewayAddressSchema,
  gatewayCredentialSchema,
  getPushGateway,
  PUSH,
  type PushGateway,
  setPushGateway,
} from '@bedside/contract/push';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useRuntime } from '../../shell/runtime-context';
import { useQuery } from '../../sync/use-query';
import { Button } from '../../ui/button';
import { blankToNull, Bound, LeaveGuard } from '../../ui/form';
import { useTimes } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { Body, Footer, Header, Screen } from '../../ui/screen';
import { Question } from '../../ui/sheet';
import { Loaded } from '../../ui/states';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { t } from './strings';

const formSchema = z.object({
  address: gatewayAddressSchema,
  credential: blankToNull.pipe(gatewayCredentialSchema.nullable()),
});

function Status({
  gateway: { address, deviceCount, lastSentAt, lastFailure },
}: {
  gateway: PushGateway;
}): ReactNode {
  const times = useTimes();
  if (!address) return <Notice tone="neutral" title={t('pushOff')} message={t('pushOffHint')} />;
  const devices = t('devices', { count: deviceCount });
  if (!lastSentAt) return <Notice tone="info" title={t('pushOn')} message={`${devices} ${t('noneSent')}`} />;
  const when = times.relative(lastSentAt);
  return lastFailure ? (
    <Notice tone="caution" title={t('pushFailing', { when })} message={`${lastFailure} ${devices}`} />
  ) : (
    <Notice tone="pass" title={t('pushOn')} message={`${devices} ${t('lastSent', { when })}`} />
  );
}

function GatewayForm({
  gateway,
  onSaved,
}: {
  gateway: PushGateway;
  onSaved: () => Promise<unknown>;
}): ReactNode {
  const { session } = useRuntime();
  const [isAsking, setAsking] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { address: gateway.address ?? '', credential: '' },
  });
  const save = async (settings: { address: string | null; credential: string | null }): Promise<void> => {
    await session.call(setPushGateway, { ...settings, version: gateway.version });
    await onSaved();
  };
  return (
    <>
      <Body>
        <Status gateway={gateway} />
        <Bound control={control} name="address">
          {(field) => <TextField {...field} kind="url" label={t('address')} hint={t('addressHint')} />}
        </Bound>
        <Bound control={control} name="credential">
          {(field) => (
            <TextField
              {...field}
              kind="secret"
              label={t('credential')}
              hint={t(gateway.hasCredential ? 'credentialStored' : 'credentialHint')}
            />
          )}
        </Bound>
        <Text variant="caption" color="muted">
          {t('pushExplained')}
        </Text>
        {gateway.address !== null && (
          <Button kind="secondary" label={t('turnOff')} onPress={() => setAsking(true)} />
        )}
      </Body>
      <Footer>
        <Button label={t('save')} onPress={handleSubmit(save)} />
      </Footer>
      {isAsking && (
        <Question
          title={t('turnOffTitle')}
          message={t('pushOffHint')}
          confirmLabel={t('turnOff')}
          onConfirm={() => save({ address: null, credential: null })}
          onClose={() => setAsking(false)}
        />
      )}
      <LeaveGuard isDirty={formState.isDirty} isDone={false} />
    </>
  );
}

export function PushGatewayScreen(): ReactNode {
  const query = useQuery(`${PUSH}/gateway`, getPushGateway, {});
  return (
    <Screen requiresNetwork>
      <Header title={t('push')} />
      <Loaded query={query}>
        {(gateway) => <GatewayForm key={gateway.version} gateway={gateway} onSaved={query.refresh} />}
      </Loaded>
    </Screen>
  );
}
