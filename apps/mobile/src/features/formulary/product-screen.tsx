import { normalisedCodes } from '@bedside/clinical/barcodes';
import {
  emptyEntry,
  isHighAlert,
  type ProductEntry,
  productEntrySchema,
  readProductEntry,
  unreadInEntry,
} from '@bedside/clinical/drugs';
import type { Id } from '@bedside/clinical/fields';
import { addProduct, changeProduct, FORMULARY, getProduct, retireProduct } from '@bedside/contract/formulary';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import type { ScreenProps } from '../../shell/routes';
import { useRuntime } from '../../shell/runtime-context';
import { useQuery } from '../../sync/use-query';
import { Button } from '../../ui/button';
import { ChoiceField } from '../../ui/chips';
import { Bound, LeaveGuard } from '../../ui/form';
import { Body, Footer, Header, Screen } from '../../ui/screen';
import { Question } from '../../ui/sheet';
import { Loaded } from '../../ui/states';
import { TextField } from '../../ui/text-field';
import { toast } from '../../ui/toasts';
import { BarcodesField } from './barcodes-field';
import { ProductReading } from './product-reading';
import { t } from './strings';
import { useFormulary } from './use-formulary';

const DETAILS = ['ingredients', 'strength', 'form', 'packSize'] as const;

const releases = [
  { value: '', label: t('release.named') },
  { value: 'extended', label: t('release.extended') },
  { value: 'delayed', label: t('release.delayed') },
];

const alertChoices = [
  { value: null, label: t('alert.class') },
  { value: true, label: t('alert.yes') },
  { value: false, label: t('alert.no') },
];

function Details({ control, entry }: { control: Control<ProductEntry>; entry: ProductEntry }): ReactNode {
  const [isOpened, setOpened] = useState(false);
  if (!isOpened && !entry.release && DETAILS.every((name) => !entry[name])) {
    return <Button kind="secondary" label={t('details')} onPress={() => setOpened(true)} />;
  }
  return (
    <>
      {DETAILS.map((name) => (
        <Bound key={name} control={control} name={name}>
          {(field) => <TextField {...field} kind="code" label={t(name)} hint={t(`${name}Hint`)} />}
        </Bound>
      ))}
      <Bound control={control} name="release">
        {(field) => <ChoiceField {...field} label={t('release')} options={releases} />}
      </Bound>
    </>
  );
}

interface ProductFormProps {
  entry: ProductEntry;
  /** Absent for a new product. */
  stored?: { productId: Id; version: number };
}

function ProductForm({ entry, stored }: ProductFormProps): ReactNode {
  const { session } = useRuntime();
  const { terms } = useFormulary();
  const [typedCode, setTypedCode] = useState('');
  const [isRetiring, setRetiring] = useState(false);
  const [isDone, setDone] = useState(false);
  // Another person's change shows at once, in the fields that have not been touched here.
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(productEntrySchema),
    values: entry,
    resetOptions: { keepDirtyValues: true },
  });
  const typed = { ...entry, ...useWatch({ control }) };
  const drug = readProductEntry(typed, terms);
  const witnessHint = t(
    isHighAlert({ ...drug, highAlert: typed.highAlert }, terms) ? 'needsWitness' : 'needsNoWitness',
  );

  const finish = async (work: Promise<unknown>, message: string): Promise<void> => {
    await work;
    toast.success(message);
    setDone(true);
  };
  const save = handleSubmit((values) => {
    const input = { entry: { ...values, barcodes: [...values.barcodes, typedCode.trim()].filter(Boolean) } };
    return finish(
      stored ? session.call(changeProduct, { ...stored, ...input }) : session.call(addProduct, input),
      t('saved'),
    );
  });

  return (
    <>
      <Body>
        <Bound control={control} name="name">
          {(field) => (
            <TextField {...field} kind="code" label={t('name')} hint={stored ? undefined : t('nameHint')} />
          )}
        </Bound>
        {typed.name.trim() !== '' && <ProductReading drug={drug} unread={unreadInEntry(typed, terms)} />}
        <Details control={control} entry={entry} />
        <Bound control={control} name="highAlert">
          {(field) => (
            <ChoiceField {...field} label={t('highAlert')} hint={witnessHint} options={alertChoices} />
          )}
        </Bound>
        <Bound control={control} name="barcodes">
          {(field) => <BarcodesField {...field} typed={typedCode} onType={setTypedCode} />}
        </Bound>
        {stored && <Button kind="quiet" label={t('retire')} onPress={() => setRetiring(true)} />}
      </Body>
      <Footer>
        <Button label={t('save')} onPress={save} />
      </Footer>
      {stored && isRetiring && (
        <Question
          title={t('retireTitle')}
          message={t('retireMessage')}
          confirmLabel={t('remove')}
          onConfirm={() => finish(session.call(retireProduct, stored), t('retired'))}
          onClose={() => setRetiring(false)}
        />
      )}
      <LeaveGuard
        isDirty={Object.keys(formState.dirtyFields).length > 0 || typedCode !== ''}
        isDone={isDone}
      />
    </>
  );
}

export function ProductScreen({ route }: ScreenProps<'Product'>): ReactNode {
  const { productId = '', barcode = '' } = route.params;
  const query = useQuery(productId ? `${FORMULARY}/products/${productId}` : null, getProduct, { productId });
  return (
    <Screen requiresNetwork>
      <Header
        title={t(productId ? 'product' : 'newProduct')}
        subtitle={query.data && t(`source.${query.data.source}`)}
      />
      {productId ? (
        <Loaded query={query}>
          {({ entry, version }) => <ProductForm entry={entry} stored={{ productId, version }} />}
        </Loaded>
      ) : (
        <ProductForm entry={{ ...emptyEntry, barcodes: normalisedCodes(barcode) }} />
      )}
    </Screen>
  );
}
