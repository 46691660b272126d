import { type Finding, rightOf } from '@bedside/clinical/medications';
import type { ReactNode } from 'react';
import { useTimes } from '../../../ui/format';
import { Notice } from '../../../ui/notice';
import { adviceOn, headlineOf } from '../finding-words';
import { t } from '../strings';
import { RightsStrip } from './rights-strip';

/** The last pack that was turned away, with the right that it failed. It is no part of what Confirm charts. */
export function StoppedScan({ finding, hasBand }: { finding: Finding; hasBand: boolean }): ReactNode {
  const failed = rightOf(finding);
  return (
    <Notice
      tone="stop"
      title={t('scanStopped', { why: headlineOf(finding) })}
      message={adviceOn(finding, useTimes())}
    >
      <RightsStrip
        stateOf={(right) =>
          right === failed ? 'failed' : right === 'patient' && hasBand ? 'passed' : 'waiting'
        }
      />
    </Notice>
  );
}
