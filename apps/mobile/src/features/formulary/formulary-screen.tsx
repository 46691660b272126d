import type { ReactNode } from 'react';
import type { ScreenProps } from '../../shell/routes';
import { Header, Screen } from '../../ui/screen';
import { Tabs } from '../../ui/tabs';
import { BarcodeList } from './barcode-list';
import { NameList } from './name-list';
import { ProductList } from './product-list';
import { t } from './strings';
import { useUnknownBarcodes, useUnreadNames } from './use-reviews';

export function FormularyScreen({ route, navigation }: ScreenProps<'Formulary'>): ReactNode {
  const tab = route.params?.tab ?? 'products';
  const waiting = {
    products: 0,
    barcodes: useUnknownBarcodes().data?.length,
    names: useUnreadNames().data?.length,
  };
  const tabs = (['products', 'barcodes', 'names'] as const).map((value) => {
    const [label, count] = [t(`tab.${value}`), waiting[value]];
    return { value, label: count ? t('waiting', { label, count }) : label };
  });
  return (
    <Screen requiresNetwork>
      <Header title={t('title')} />
      <Tabs options={tabs} value={tab} onChange={(chosen) => navigation.setParams({ tab: chosen })} />
      {tab === 'products' && <ProductList />}
      {tab === 'barcodes' && <BarcodeList />}
      {tab === 'names' && <NameList />}
    </Screen>
  );
}
