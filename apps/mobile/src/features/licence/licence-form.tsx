import { submitLicence } from '@bedside/contract/licence';
import { zodResolver } from '@hookform/resolvers/zod';
import type { PropsWithChildren, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useSWRConfig } from 'swr';
import { useRuntime } from '../../shell/runtime-context';
import { isProblem } from '../../sync/transport';
import { useWorkingSet } from '../../sync/use-working-set';
import { Button } from '../../ui/button';
import { Bound } from '../../ui/form';
import { formatDay } from '../../ui/format';
import { Body, Footer } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { toast } from '../../ui/toasts';
import { t } from './strings';

/** Renders a `Body` with `children` above the key field, and a `Footer` that ends with `secondaryAction`. */
export function LicenceForm({
  children,
  secondaryAction,
}: PropsWithChildren<{ secondaryAction?: ReactNode }>): ReactNode {
  const { session } = useRuntime();
  const { facility } = useWorkingSet();
  const { mutate } = useSWRConfig();
  const { control, handleSubmit, setError, reset } = useForm({
    resolver: zodResolver(submitLicence.input),
    defaultValues: { licenceKey: '' },
  });

  const submitKey = handleSubmit(async (input) => {
    try {
      const { licenseExpires } = await session.call(submitLicence, input);
      toast.success(t('activeUntil', { day: formatDay(licenseExpires) }));
      reset();
      // Queries that the server refused while the licence was inactive are not retried automatically.
      await mutate(() => true);
    } catch (error) {
      if (!isProblem(error, 'invalid')) throw error;
      setError('licenceKey', { message: error.message });
    }
  });

  const hint = t('keyHint', { code: facility.code, server: session.state.getState().setup.serverUrl });
  return (
    <>
      <Body>
        {children}
        <Bound control={control} name="licenceKey">
          {(field) => <TextField {...field} kind="code" label={t('key')} hint={hint} selectTextOnFocus />}
        </Bound>
      </Body>
      <Footer>
        <Button label={t(facility.licenseExpires ? 'renew' : 'activate')} onPress={submitKey} />
        {secondaryAction}
      </Footer>
    </>
  );
}
