import { findProduct, readPackCode } from '@bedside/clinical/barcodes';
import { type Product, tallMan } from '@bedside/clinical/drugs';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { ScanPrompt } from '../../scanning/scan-prompt';
import { Button } from '../../ui/button';
import { LinkCard } from '../../ui/card';
import { Bound } from '../../ui/form';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { toast } from '../../ui/toasts';
import { useFormulary } from '../formulary/use-formulary';
import type { OrderControl } from './order-values';
import { t } from './strings';

const MOST_SUGGESTIONS = 4;

function suggest(typed: string, products: Product[]): Product[] {
  const words = typed.toLowerCase().split(/\s+/).filter(Boolean);
  if (typed.trim().length < 3 || products.some(({ name }) => name === typed)) return [];
  return products
    .filter(({ name }) => words.every((word) => name.toLowerCase().includes(word)))
    .slice(0, MOST_SUGGESTIONS);
}

export function DrugFields({ control }: { control: OrderControl }): ReactNode {
  const { products } = useFormulary();
  const { value: typed, onChange: setName } = useController({ control, name: 'drugName' }).field;
  const { onChange: setCode } = useController({ control, name: 'ndcBarcode' }).field;
  const [isScanning, setScanning] = useState(false);

  const choose = ({ name, barcodes }: Product): void => {
    setName(name);
    setCode(barcodes[0] ?? '');
  };
  const onScan = ({ code }: { code: string }): void => {
    const [product, read] = [findProduct(code, products), readPackCode(code)];
    if (product) choose(product);
    else if (read.kind === 'pack') setCode(read.pack.gtin ?? code);
    else return void toast.warning(t('notAPack'));
    setScanning(false);
  };

  return (
    <>
      <Bound control={control} name="drugName">
        {(field) => <TextField {...field} kind="code" label={t('drugName')} hint={t('drugNameHint')} />}
      </Bound>
      {suggest(typed, products).map((product) => (
        <LinkCard key={product.id} title={tallMan(product.name)} onPress={() => choose(product)} />
      ))}
      <Bound control={control} name="ndcBarcode">
        {(field) => <TextField {...field} kind="code" label={t('ndcBarcode')} hint={t('ndcBarcodeHint')} />}
      </Bound>
      <Button kind="secondary" icon={ScanBarcode} label={t('scanPack')} onPress={() => setScanning(true)} />
      {isScanning && (
        <Sheet title={t('scanPack')} onClose={() => setScanning(false)} onScan={onScan}>
          <ScanPrompt prompt={t('scanPackHelp')} allowsTyping={false} />
        </Sheet>
      )}
    </>
  );
}
