import { normalisedCodes, readPackCode } from '@bedside/clinical/barcodes';
import { type Formulary, searchProducts } from '@bedside/clinical/drugs';
import { importProducts } from '@bedside/contract/formulary';
import FileUp from 'lucide-react-native/icons/file-up';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useMemo, useState } from 'react';
import { useScan } from '../../scanning/use-scan';
import { useOpen } from '../../shell/routes';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Footer, List } from '../../ui/screen';
import { EmptyState, Loaded } from '../../ui/states';
import { SearchField } from '../../ui/search-field';
import { toast } from '../../ui/toasts';
import { ImportSheet } from '../imports/import-sheet';
import { ProductCard } from './product-card';
import { t } from './strings';
import { useFormularyQuery } from './use-formulary';

function Products({ formulary }: { formulary: Formulary }): ReactNode {
  const open = useOpen();
  const [search, setSearch] = useState('');
  const [isImporting, setImporting] = useState(false);
  const found = useMemo(() => searchProducts(search, formulary), [search, formulary]);
  useScan(({ code }) => {
    const [normalised] = normalisedCodes(code);
    if (normalised) setSearch(normalised);
    else toast.warning(t('damaged'));
  });
  const empty = formulary.products.length === 0 ? 'noProducts' : 'noMatch';
  const barcode = found.length === 0 && readPackCode(search).kind === 'pack' ? search : undefined;
  return (
    <>
      <SearchField label={t('search')} value={search} onChange={setSearch} />
      <List
        data={found}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ProductCard
            product={item}
            onPress={() => open({ name: 'Product', params: { productId: item.id } })}
          />
        )}
        ListEmptyComponent={<EmptyState icon={PillBottle} title={t(empty)} message={t(`${empty}Help`)} />}
      />
      <Footer>
        <Row>
          <Button kind="secondary" icon={FileUp} label={t('import')} onPress={() => setImporting(true)} />
          <Button
            grow
            icon={Plus}
            label={t('addProduct')}
            onPress={() => open({ name: 'Product', params: { barcode } })}
          />
        </Row>
      </Footer>
      {isImporting && (
        <ImportSheet
          title={t('importTitle')}
          help={t('importHelp')}
          endpoint={importProducts}
          onClose={() => setImporting(false)}
        />
      )}
    </>
  );
}

export function ProductList(): ReactNode {
  return <Loaded query={useFormularyQuery()}>{(formulary) => <Products formulary={formulary} />}</Loaded>;
}
