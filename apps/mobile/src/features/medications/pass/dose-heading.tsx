import { writeDecimal } from '@bedside/clinical/amounts';
import { isStop, rightOf } from '@bedside/clinical/medications';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { type Times, useTimes } from '../../../ui/format';
import { Icon } from '../../../ui/icon';
import { Row, Stack } from '../../../ui/layout';
import { toneIcons } from '../../../ui/notice';
import { Tappable } from '../../../ui/tappable';
import { Text } from '../../../ui/text';
import { routeLabel, writeDosing, writeRange, writeRoutes } from '../../orders/wording';
import { t } from '../strings';
import { joinDetails, nameOf, writeAmount, writeMeasure } from '../wording';
import type { CheckedLine } from './pass';

function writeSummary(
  { order, phase, ordered, dose, route, slot, findings }: CheckedLine,
  times: Times,
): string {
  const isSettled = dose && !findings.some((finding) => rightOf(finding) === 'dose');
  const wanted = ordered?.range ? writeRange(ordered.range) : phase && writeDosing(phase.dosing);
  return joinDetails(
    isSettled ? writeAmount(dose) : wanted,
    route ? routeLabel(route) : writeRoutes(order.routes),
    slot && t('wasDue', { when: times.when(slot.dueAt) }),
  );
}

/** How the dose follows from the weight or the glucose. */
function writeArithmetic({ phase, ordered }: CheckedLine, times: Times): string | null {
  if (!phase || !ordered?.basis) return null;
  const value = writeDecimal(ordered.basis.value);
  const values = {
    when: times.when(ordered.basis.at),
    dose: ordered.range ? writeRange(ordered.range) : t('noScaleDose'),
  };
  return phase.dosing.kind === 'per-kilogram'
    ? t('byWeight', { ...values, weight: value, dosing: writeDosing(phase.dosing) })
    : t('byGlucose', { ...values, value });
}

interface DoseHeadingProps {
  check: CheckedLine;
  hasTick: boolean;
  isOpen: boolean;
  onToggle: () => void;
}

export function DoseHeading({ check, hasTick, isOpen, onToggle }: DoseHeadingProps): ReactNode {
  return (
    <Tappable aria-expanded={isOpen} onPress={onToggle}>
      <Row>
        {hasTick && <Icon of={toneIcons.pass} color="pass" />}
        <Stack gap="none" grow>
          <Text variant="strong">{nameOf(check.order)}</Text>
          <Text variant="label">{writeSummary(check, useTimes())}</Text>
        </Stack>
        <Icon of={isOpen ? ChevronUp : ChevronDown} color="muted" size={20} />
      </Row>
    </Tappable>
  );
}

/** How much of what was scanned to give, wherever that is not simply one whole pack. */
export function DoseMeasure({ check }: { check: CheckedLine }): ReactNode {
  const { measure, isPartial, packs, findings } = check;
  const arithmetic = writeArithmetic(check, useTimes());
  return (
    <>
      {arithmetic && <Text variant="label">{arithmetic}</Text>}
      {measure && (isPartial || packs.length > 1) && !findings.some(isStop) && (
        <Text variant="title" color="action">
          {writeMeasure(measure)}
        </Text>
      )}
    </>
  );
}
