import {
  type LinkForm,
  linkFormSchema,
  type LinkStatus,
  removeLink,
  saveLink,
} from '@bedside/contract/hospital-link';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useRuntime } from '../../shell/runtime-context';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { ChoiceField } from '../../ui/chips';
import { Bound, LeaveGuard } from '../../ui/form';
import { Stack } from '../../ui/layout';
import { Body, Footer, Header, Screen } from '../../ui/screen';
import { Question } from '../../ui/sheet';
import { Loaded } from '../../ui/states';
import { TextField } from '../../ui/text-field';
import { toast } from '../../ui/toasts';
import { t } from './strings';
import { useLinkStatus } from './use-link';

const NEW_LINK: LinkForm = {
  version: 0,
  interfaceUrl: '',
  authMethod: 'signed-assertion',
  tokenUrl: '',
  clientId: '',
  clientSecret: '',
  scope: '',
  mrnSystem: '',
  bandSystem: '',
  tubeSystem: '',
  staffSystem: '',
};

const SYSTEMS = ['mrnSystem', 'bandSystem', 'tubeSystem', 'staffSystem'] as const;

const authMethods = (['signed-assertion', 'client-secret', 'none'] as const).map((value) => ({
  value,
  label: t(`auth.${value}`),
}));

type TextName = Exclude<keyof LinkForm, 'version' | 'authMethod'>;

function SettingsForm({
  link,
  refresh,
}: {
  link: LinkStatus | null;
  refresh: () => Promise<unknown>;
}): ReactNode {
  const { session } = useRuntime();
  const [isDone, setDone] = useState(false);
  const [isRemoving, setRemoving] = useState(false);
  const { control, handleSubmit, formState, getValues } = useForm<LinkForm>({
    resolver: zodResolver(linkFormSchema),
    defaultValues: { ...NEW_LINK, ...link?.settings, version: link?.version ?? 0 },
  });
  const authMethod = useWatch({ control, name: 'authMethod' });

  const finish = async (message: string): Promise<void> => {
    await refresh();
    toast.success(message);
    setDone(true);
  };
  const save = handleSubmit(async (form) => {
    await session.call(saveLink, form);
    await finish(t('saved'));
  });
  const remove = async (): Promise<void> => {
    await session.call(removeLink, { version: getValues('version') });
    await finish(t('removed'));
  };

  const textField = (
    name: TextName,
    kind: ComponentProps<typeof TextField>['kind'],
    hint?: string,
  ): ReactNode => (
    <Bound key={name} control={control} name={name}>
      {(field) => <TextField {...field} kind={kind} label={t(name)} hint={hint} />}
    </Bound>
  );
  const secretHint = t(link?.settings.authMethod === 'client-secret' ? 'secretKept' : 'secretHelp');
  const methodHint = authMethod === 'signed-assertion' ? t('assertionHelp') : undefined;

  return (
    <>
      <Body>
        {textField('interfaceUrl', 'url')}
        <Bound control={control} name="authMethod">
          {(field) => (
            <ChoiceField {...field} label={t('authMethod')} hint={methodHint} options={authMethods} />
          )}
        </Bound>
        {authMethod !== 'none' && (
          <>
            {textField('tokenUrl', 'url')}
            {textField('clientId', 'code')}
            {authMethod === 'client-secret' && textField('clientSecret', 'secret', secretHint)}
            {textField('scope', 'code', t('scopeHelp'))}
          </>
        )}
        <Section title={t('systems')}>
          <Stack>{SYSTEMS.map((name) => textField(name, 'url', t(`${name}Help`)))}</Stack>
        </Section>
        {link && <Button kind="quiet" label={t('remove')} onPress={() => setRemoving(true)} />}
      </Body>
      <Footer>
        <Button label={t('save')} onPress={save} />
      </Footer>
      {isRemoving && (
        <Question
          title={t('removeTitle')}
          message={t('removeMessage')}
          confirmLabel={t('removeConfirm')}
          onConfirm={remove}
          onClose={() => setRemoving(false)}
        />
      )}
      <LeaveGuard isDirty={formState.isDirty} isDone={isDone} />
    </>
  );
}

export function SettingsScreen(): ReactNode {
  const query = useLinkStatus();
  return (
    <Screen requiresNetwork>
      <Header title={t('settings')} />
      <Loaded query={query}>{({ link }) => <SettingsForm link={link} refresh={query.refresh} />}</Loaded>
    </Screen>
  );
}
