import { type Finding, isCaution, isStop, openFindings } from '@bedside/clinical/medications';
import type { ReactNode } from 'react';
import { ScanPrompt } from '../../../scanning/scan-prompt';
import { Button } from '../../../ui/button';
import { Footer } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { headlineOf } from '../finding-words';
import { t } from '../strings';
import { joinDetails, nameOf } from '../wording';
import type { CheckedLine } from './pass';

interface PassFooterProps {
  scanned: CheckedLine[];
  bedside: Finding[];
  onConfirm: () => Promise<void>;
}

const isScanWanted = ({ code }: Finding): boolean => code === 'no-band' || code === 'more-packs';

/** What to scan next, and Confirm. While Confirm is off it says why, since the cause may be scrolled away. */
export function PassFooter({ scanned, bedside, onConfirm }: PassFooterProps): ReactNode {
  const count = scanned.length;
  const open = [
    ...bedside,
    ...scanned.flatMap(({ findings, attempt }) => openFindings(findings, attempt.overrides)),
  ];
  const scanWanted = open.find(isScanWanted);
  const cause = open.find(isStop) ?? open.find((finding) => !isScanWanted(finding));
  const line = cause && count > 1 ? scanned.find(({ findings }) => findings.includes(cause)) : undefined;
  return (
    <Footer>
      <ScanPrompt
        prompt={
          scanWanted ? headlineOf(scanWanted) : t(count > 0 && open.length === 0 ? 'scanNext' : 'scanDrug')
        }
      />
      {cause && count > 0 && (
        <Text variant="label" color={isStop(cause) ? 'stop' : 'caution'} numberOfLines={1} center>
          {joinDetails(headlineOf(cause), isCaution(cause) && t('needs-reason'), line && nameOf(line.order))}
        </Text>
      )}
      <Button
        label={count > 1 ? t('confirmAll', { count }) : t('confirm')}
        disabled={count === 0 || open.length > 0}
        onPress={onConfirm}
      />
    </Footer>
  );
}
