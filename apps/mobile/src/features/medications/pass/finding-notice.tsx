import {
  type DoseCheck,
  type Finding,
  type FindingCode,
  isCaution,
  isStop,
  type Overrides,
} from '@bedside/clinical/medications';
import type { ReactNode } from 'react';
import { type Destination, useOpen } from '../../../shell/routes';
import { Button } from '../../../ui/button';
import { Checkbox } from '../../../ui/chips';
import { useTimes } from '../../../ui/format';
import { Notice } from '../../../ui/notice';
import { ReasonField } from '../../../ui/reason-field';
import { adviceOn, headlineOf, reasonsFor } from '../finding-words';
import { t } from '../strings';

/** The card has a field or a prompt for each of these. */
const askedElsewhere: FindingCode[] = [
  'no-pack',
  'no-dose',
  'wrong-dose',
  'wrong-route',
  'no-route',
  'no-site',
  'no-indication',
  'no-witness',
];

function remedyFor(
  { code }: Finding,
  { order: { patientId }, lastPatch }: DoseCheck,
): { label: string; destination: Destination } | null {
  if (code === 'no-weight' || code === 'no-glucose') {
    return {
      label: t('recordVitals'),
      destination: { name: 'DocumentCare', params: { patientId, form: 'vitals' } },
    };
  }
  return code === 'patch-on' && lastPatch
    ? {
        label: t('removePatch'),
        destination: { name: 'PatchRemoval', params: { patientId, orderId: lastPatch.order.id } },
      }
    : null;
}

/** A caution with a single answer is only acknowledged. */
function Answer({
  reasons,
  value,
  onChange,
}: {
  reasons: string[];
  value: string;
  onChange: (reason: string) => void;
}): ReactNode {
  const [first = ''] = reasons;
  return reasons.length === 1 ? (
    <Checkbox label={first} value={value !== ''} onChange={(isChecked) => onChange(isChecked ? first : '')} />
  ) : (
    <ReasonField label={t('reason')} reasons={reasons} value={value} onChange={onChange} />
  );
}

interface FindingNoticeProps {
  finding: Finding;
  check: DoseCheck;
  onOverride: (overrides: Overrides) => void;
}

/** What stands against a dose, with the way to answer it if there is one. */
export function FindingNotice({ finding, check, onOverride }: FindingNoticeProps): ReactNode {
  const [open, times] = [useOpen(), useTimes()];
  if (askedElsewhere.includes(finding.code)) return null;
  const { overrides } = check.attempt;
  const remedy = remedyFor(finding, check);
  const tone = isStop(finding) ? 'stop' : finding.code === 'more-packs' ? 'info' : 'caution';
  return (
    <>
      <Notice tone={tone} title={headlineOf(finding)} message={adviceOn(finding, times)}>
        {remedy && <Button kind="secondary" label={remedy.label} onPress={() => open(remedy.destination)} />}
      </Notice>
      {isCaution(finding) && (
        <Answer
          reasons={reasonsFor(finding.code)}
          value={overrides[finding.code] ?? ''}
          onChange={(reason) => onOverride({ ...overrides, [finding.code]: reason })}
        />
      )}
    </>
  );
}
