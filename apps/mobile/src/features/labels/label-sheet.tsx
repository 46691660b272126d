import type { ReactNode } from 'react';
import type { ScanListener } from '../../scanning/scan-router';
import { Sheet } from '../../ui/sheet';
import { LabelPreview } from './label-preview';
import { PrintButtons, type PrintJob } from './print-buttons';

interface LabelSheetProps extends PrintJob {
  title: string;
  onClose: () => void;
  /** A label is often scanned as soon as it is printed. That closes the sheet, and the scan goes here. */
  onScan: ScanListener;
}

export function LabelSheet({ title, onClose, onScan, ...job }: LabelSheetProps): ReactNode {
  const passOn: ScanListener = (scan) => {
    onClose();
    onScan(scan);
  };
  return (
    <Sheet title={title} onClose={onClose} onScan={passOn} footer={<PrintButtons {...job} />}>
      {job.labels.map((label, index) => (
        <LabelPreview key={index} label={label} />
      ))}
    </Sheet>
  );
}
