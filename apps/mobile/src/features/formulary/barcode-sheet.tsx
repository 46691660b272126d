import { type Product, searchProducts, tallMan } from '@bedside/clinical/drugs';
import { reviewBarcode, type UnknownBarcode } from '@bedside/contract/formulary';
import { type ReactNode, useState } from 'react';
import { useOpen } from '../../shell/routes';
import { useRuntime } from '../../shell/runtime-context';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { toast } from '../../ui/toasts';
import { ProductCard } from './product-card';
import { ProductReading } from './product-reading';
import { t } from './strings';
import { useFormulary } from './use-formulary';
import { writeCode } from './wording';

const MOST_SHOWN = 12;

export function BarcodeSheet({
  barcode: { code, isOwn },
  onClose,
}: {
  barcode: UnknownBarcode;
  onClose: () => void;
}): ReactNode {
  const { session } = useRuntime();
  const open = useOpen();
  const formulary = useFormulary();
  // It starts empty, and not with the ordered drug: the pack that was scanned may be the wrong one.
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<Product | null>(null);
  const settle = async (product: Product | null): Promise<void> => {
    await session.call(reviewBarcode, { code, productId: product?.id ?? null });
    toast.success(t(product ? 'approved' : 'dismissed'));
    onClose();
  };
  const addProduct = (): void => {
    onClose();
    open({ name: 'Product', params: { barcode: code } });
  };

  if (chosen) {
    const answers = (
      <>
        <Button label={t('approve')} onPress={() => settle(chosen)} />
        <Button kind="secondary" label={t('back')} onPress={() => setChosen(null)} />
      </>
    );
    return (
      <Sheet title={t('approveTitle')} onClose={onClose} footer={answers}>
        <Text variant="heading">{tallMan(chosen.name)}</Text>
        <ProductReading drug={chosen} />
        <Text color="muted">{t('approveHelp', { code: writeCode(code) })}</Text>
      </Sheet>
    );
  }

  const found = search.trim() === '' ? null : searchProducts(search, formulary).slice(0, MOST_SHOWN);
  const others = (
    <Row>
      <Button grow kind="secondary" label={t('dismiss')} onPress={() => settle(null)} />
      {!isOwn && <Button grow kind="secondary" label={t('newProduct')} onPress={addProduct} />}
    </Row>
  );
  return (
    <Sheet title={writeCode(code)} onClose={onClose} footer={others}>
      {isOwn ? (
        <Notice tone="caution" title={t('ownScan')} message={t('ownScanHelp')} />
      ) : (
        <>
          <Text>{t('reviewHelp')}</Text>
          <TextField
            kind="code"
            label={t('searchProducts')}
            hint={found?.length === 0 ? t('noMatch') : undefined}
            value={search}
            onChange={setSearch}
          />
          {found?.map((product) => (
            <ProductCard key={product.id} product={product} onPress={() => setChosen(product)} />
          ))}
        </>
      )}
    </Sheet>
  );
}
