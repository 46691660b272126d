import { tallMan } from '@bedside/clinical/drugs';
import type { UnknownBarcode } from '@bedside/contract/formulary';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { type ReactNode, useState } from 'react';
import { LinkCard } from '../../ui/card';
import { useTimes } from '../../ui/format';
import { Body } from '../../ui/screen';
import { EmptyState, Loaded } from '../../ui/states';
import { BarcodeSheet } from './barcode-sheet';
import { t } from './strings';
import { useUnknownBarcodes } from './use-reviews';
import { writeCode } from './wording';

function BarcodeCard({ barcode, onPress }: { barcode: UnknownBarcode; onPress: () => void }): ReactNode {
  const { code, scans, scannedBy, lastScannedAt, orderedNames } = barcode;
  const when = useTimes().relative(lastScannedAt);
  const lines = [
    ...(orderedNames.length > 0 ? [t('scannedFor', { names: orderedNames.map(tallMan).join(', ') })] : []),
    t('scanned', { count: scans, names: scannedBy.join(', '), when }),
  ];
  return <LinkCard icon={ScanBarcode} title={writeCode(code)} detail={lines.join('\n')} onPress={onPress} />;
}

export function BarcodeList(): ReactNode {
  const query = useUnknownBarcodes();
  const [reviewed, setReviewed] = useState<UnknownBarcode | null>(null);
  return (
    <>
      <Loaded query={query}>
        {(barcodes) => (
          <Body onRefresh={query.refresh}>
            {barcodes.length === 0 && (
              <EmptyState icon={ScanBarcode} title={t('noBarcodes')} message={t('noBarcodesHelp')} />
            )}
            {barcodes.map((barcode) => (
              <BarcodeCard key={barcode.code} barcode={barcode} onPress={() => setReviewed(barcode)} />
            ))}
          </Body>
        )}
      </Loaded>
      {reviewed && <BarcodeSheet barcode={reviewed} onClose={() => setReviewed(null)} />}
    </>
  );
}
