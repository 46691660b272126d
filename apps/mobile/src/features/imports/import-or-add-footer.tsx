import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Footer } from '../../ui/screen';
import { ImportSheet, type ImportSheetProps } from './import-sheet';
import { t } from './strings';

interface ImportOrAddFooterProps {
  importSheet: Omit<ImportSheetProps, 'onClose'>;
  addLabel: string;
  onAdd: () => void;
}

/** For a list whose items come from a CSV file or from a form. */
export function ImportOrAddFooter({ importSheet, addLabel, onAdd }: ImportOrAddFooterProps): ReactNode {
  const [isImporting, setImporting] = useState(false);
  return (
    <>
      <Footer>
        <Row>
          <Button kind="secondary" icon={FileUp} label={t('import')} onPress={() => setImporting(true)} />
          <Button grow icon={Plus} label={addLabel} onPress={onAdd} />
        </Row>
      </Footer>
      {isImporting && <ImportSheet {...importSheet} onClose={() => setImporting(false)} />}
    </>
  );
}
