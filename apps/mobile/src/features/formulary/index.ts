import type { Id } from '@bedside/clinical/fields';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import type { AppFeature } from '../../shell/feature';
import { FormularyScreen } from './formulary-screen';
import { ProductScreen } from './product-screen';
import { t } from './strings';
import { FormularyListener } from './use-formulary';

declare module '../../shell/routes' {
  interface Routes {
    Formulary: { tab: 'products' | 'barcodes' | 'names' } | undefined;
    /** Without an id it adds a product, with the barcode if one is given. */
    Product: { productId?: Id; barcode?: string };
  }
}

export const formulary: AppFeature = {
  screens: { Formulary: FormularyScreen, Product: ProductScreen },
  menu: [
    {
      label: t('title'),
      icon: PillBottle,
      roles: ['charge', 'admin'],
      section: 'safety',
      destination: { name: 'Formulary' },
    },
  ],
  Listener: FormularyListener,
};
