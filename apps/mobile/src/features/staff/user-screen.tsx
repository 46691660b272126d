import type { Id } from '@bedside/clinical/fields';
import { coversKey } from '@bedside/contract/feed';
import { addUser, STAFF, updateUser, type User } from '@bedside/contract/staff';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSWRConfig } from 'swr';
import type { ScreenProps } from '../../shell/routes';
import { useRuntime } from '../../shell/runtime-context';
import { Button } from '../../ui/button';
import { LeaveGuard } from '../../ui/form';
import { Notice } from '../../ui/notice';
import { Body, Footer, Header, Screen } from '../../ui/screen';
import { Question } from '../../ui/sheet';
import { Loaded } from '../../ui/states';
import { toast } from '../../ui/toasts';
import { t } from './strings';
import { useUser } from './use-users';
import { UserFields } from './user-fields';
import { UserSessions } from './user-sessions';
import { toFormValues, toUserFields, userFormSchema } from './user-values';

function UserForm({ user }: { user?: User }): ReactNode {
  const { session } = useRuntime();
  const { mutate } = useSWRConfig();
  const [isDone, setDone] = useState(false);
  const [isConfirming, setConfirming] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(userFormSchema),
    defaultValues: toFormValues(user),
  });

  const closeForm = async (message: string): Promise<void> => {
    await mutate((key) => coversKey(STAFF, key));
    toast.success(message);
    setDone(true);
  };
  const saveUser = handleSubmit(async (values) => {
    const fields = toUserFields(values);
    if (user) await session.call(updateUser, { ...fields, userId: user.id, active: user.active });
    else await session.call(addUser, fields);
    await closeForm(t('saved', { name: fields.displayName }));
  });
  const setActive = async (stored: User, active: boolean): Promise<void> => {
    await session.call(updateUser, { ...stored, userId: stored.id, active });
    await closeForm(t(active ? 'nowActive' : 'nowDeactivated', { name: stored.displayName }));
  };

  return (
    <>
      <Body>
        {user?.active === false && (
          <Notice tone="neutral" title={t('deactivated')} message={t('deactivatedHelp')}>
            <Button
              label={t('reactivate')}
              onPress={() => setActive(user, true)}
              disabled={formState.isDirty}
            />
          </Notice>
        )}
        <UserFields control={control} hasStoredBadge={user?.hasBadge ?? false} />
        {user && <UserSessions userId={user.id} />}
        {user?.active && (
          <Button
            kind="quiet"
            label={t('deactivate')}
            onPress={() => setConfirming(true)}
            disabled={formState.isDirty}
          />
        )}
      </Body>
      <Footer>
        <Button label={t('save')} onPress={saveUser} />
      </Footer>
      {user && isConfirming && (
        <Question
          title={t('deactivateTitle', { name: user.displayName })}
          message={t('deactivateMessage')}
          confirmLabel={t('deactivate')}
          onConfirm={() => setActive(user, false)}
          onClose={() => setConfirming(false)}
        />
      )}
      <LeaveGuard isDirty={formState.isDirty} isDone={isDone} />
    </>
  );
}

function StoredUserForm({ userId }: { userId: Id }): ReactNode {
  return <Loaded query={useUser(userId)}>{(user) => <UserForm user={user} />}</Loaded>;
}

export function UserScreen({
  route: {
    params: { userId },
  },
}: ScreenProps<'User'>): ReactNode {
  return (
    <Screen requiresNetwork>
      <Header title={t(userId ? 'editUser' : 'newUser')} />
      {userId ? <StoredUserForm key={userId} userId={userId} /> : <UserForm />}
    </Screen>
  );
}
