import type { ImportEndpoint, ImportReport, RowRemark } from '@bedside/contract/imports';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactNode, useState } from 'react';
import { useRuntime } from '../../shell/runtime-context';
import { Button } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { explain } from '../../ui/explain';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toasts';
import { type PickedFile, pickFile } from './pick-file';
import { t } from './strings';

const REMARKS_AT_A_TIME = 20;

type Attempt = { file: PickedFile } & ({ report: ImportReport } | { failure: string });

function Remarks({ title, remarks }: { title: 'errors' | 'warnings'; remarks: RowRemark[] }): ReactNode {
  const [shown, setShown] = useState(REMARKS_AT_A_TIME);
  if (remarks.length === 0) return null;
  return (
    <Section title={t(title, { count: remarks.length })}>
      <Card>
        {remarks.slice(0, shown).map(({ row, message }, index) => (
          <Stack key={index} gap="none">
            <Text variant="label">{t('row', { row })}</Text>
            <Text variant="caption" color="muted">
              {message}
            </Text>
          </Stack>
        ))}
        {remarks.length > shown && (
          <Button kind="quiet" label={t('more')} onPress={() => setShown(shown * 3)} />
        )}
      </Card>
    </Section>
  );
}

function Outcome({ attempt }: { attempt: Attempt }): ReactNode {
  const { name } = attempt.file;
  if ('failure' in attempt)
    return <Notice tone="caution" title={t('notImported', { name })} message={attempt.failure} />;
  const { added, updated, unchanged, errors, warnings, ignoredColumns } = attempt.report;
  return (
    <>
      {errors.length > 0 ? (
        <Notice tone="caution" title={t('notImported', { name })} message={t('mend')} />
      ) : (
        <Notice
          tone="pass"
          title={t(added + updated > 0 ? 'ready' : 'nothingNew', { name })}
          message={t('counts', { added, updated, unchanged })}
        />
      )}
      <Remarks title="errors" remarks={errors} />
      <Remarks title="warnings" remarks={warnings} />
      {ignoredColumns.length > 0 && (
        <Text variant="caption" color="muted">
          {t('ignored', { columns: ignoredColumns.join(', ') })}
        </Text>
      )}
    </>
  );
}

export interface ImportSheetProps {
  title: string;
  /** Which columns the file needs, and which it may have. */
  help: string;
  endpoint: ImportEndpoint;
  onClose: () => void;
}

/** Picks a CSV file, shows what it would change, and imports all of it or none. */
export function ImportSheet({ title, help, endpoint, onClose }: ImportSheetProps): ReactNode {
  const { session } = useRuntime();
  const [attempt, setAttempt] = useState<Attempt | null>(null);

  const choose = async (): Promise<void> => {
    const file = await pickFile();
    if (!file) return;
    try {
      setAttempt({ file, report: await session.call(endpoint, { base64: file.base64, isDryRun: true }) });
    } catch (error) {
      setAttempt({ file, failure: explain(error) });
    }
  };
  const commit = async (file: PickedFile): Promise<void> => {
    const report = await session.call(endpoint, { base64: file.base64, isDryRun: false });
    if (!report.isImported) return setAttempt({ file, report });
    toast.success(t('imported', { added: report.added, updated: report.updated }));
    onClose();
  };

  const report = attempt && 'report' in attempt ? attempt.report : null;
  const ready = report?.errors.length === 0 && report.added + report.updated > 0 ? attempt?.file : undefined;
  const buttons = (
    <>
      {ready && <Button label={t('import')} onPress={() => commit(ready)} />}
      <Button
        kind={ready ? 'secondary' : 'primary'}
        icon={FileUp}
        label={t(attempt ? 'chooseAnother' : 'choose')}
        onPress={choose}
      />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={buttons}>
      {attempt && <Outcome attempt={attempt} />}
      {!report && <Text>{help}</Text>}
      {!attempt && <Text color="muted">{t('preview')}</Text>}
    </Sheet>
  );
}
