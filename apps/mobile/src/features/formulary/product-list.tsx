import { normalisedCodes, readPackCode } from '@bedside/clinical/barcodes';
import { type Formulary, searchProducts } from '@bedside/clinical/drugs';
import { importProducts } from '@bedside/contract/formulary';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import { type ReactNode, useMemo, useState } from 'react';
import { useScan } from '../../scanning/use-scan';
import { useOpen } from '../../shell/routes';
import { List } from '../../ui/screen';
import { EmptyState, Loaded } from '../../ui/states';
import { SearchField } from '../../ui/search-field';
import { toast } from '../../ui/toasts';
import { ImportOrAddFooter } from '../imports/import-or-add-footer';
import { ProductCard } from './product-card';
import { t } from './strings';
import { useFormularyQuery } from './use-formulary';

function Products({ formulary }: { formulary: Formulary }): ReactNode {
  const open = useOpen();
  const [search, setSearch] = useState('');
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
      <ImportOrAddFooter
        importSheet={{ title: t('importTitle'), help: t('importHelp'), endpoint: importProducts }}
        addLabel={t('addProduct')}
        onAdd={() => open({ name: 'Product', params: { barcode } })}
      />
    </>
  );
}

export function ProductList(): ReactNode {
  return <Loaded query={useFormularyQuery()}>{(formulary) => <Products formulary={formulary} />}</Loaded>;
}
