import { type Finding, isStop, openFindings, rightOf, stateOfRight } from '@bedside/clinical/medications';
import type { Chart } from '@bedside/contract/patients';
import { dequal } from 'dequal';
import { memo, type ReactNode, useDeferredValue, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { signal } from '../../../platform/signal';
import { useOpen } from '../../../shell/routes';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Row, Stack } from '../../../ui/layout';
import { space } from '../../../ui/theme';
import { Instructions, LastDose } from '../order-context';
import { t } from '../strings';
import { DoseEntries } from './dose-entries';
import { DoseHeading, DoseMeasure } from './dose-heading';
import { FindingNotice } from './finding-notice';
import { type CheckedLine, isScanned, type Line, type Pass } from './pass';
import { RightsStrip } from './rights-strip';
import { useClaim } from './use-claim';

function isOfEntry(finding: Finding): boolean {
  return rightOf(finding) === 'dose' || rightOf(finding) === 'route';
}

/** A dose that passed can be stopped from afar, by a hold or another nurse, while the phone is out of sight. */
function useLateStop(pass: Pass, { attempt, findings }: CheckedLine): void {
  const isStopped = isScanned(attempt) && findings.some((finding) => isStop(finding) && !isOfEntry(finding));
  useEffect(() => {
    if (isStopped && pass.state.getState().stage === 'scanning') signal('stop');
  }, [pass, isStopped]);
}

function WaysOut({ pass, check: { attempt, order } }: { pass: Pass; check: CheckedLine }): ReactNode {
  const open = useOpen();
  const { id, orderId, dueAt } = attempt;
  const withhold = (): void => {
    pass.remove(id);
    open({ name: 'DoseWithheld', params: { patientId: order.patientId, orderId, dueAt } });
  };
  return (
    <Row>
      <Button grow kind="secondary" label={t('putBack')} onPress={() => pass.remove(id)} />
      <Button grow kind="secondary" label={t('withhold')} onPress={withhold} />
    </Row>
  );
}

interface DoseCardProps {
  pass: Pass;
  chart: Chart;
  check: CheckedLine;
  /** What stands against the whole pass. */
  bedside: Finding[];
  isCrowded: boolean;
}

/** One dose with its seven rights. It is green, and no taller than it need be, once nothing is left to do. */
export const DoseCard = memo(function DoseCard({
  pass,
  chart,
  check,
  bedside,
  isCrowded,
}: DoseCardProps): ReactNode {
  const [isEditing, setEditing] = useState(false);
  // Earlier cards tighten after the new card's verdict is painted.
  const deferredIsCrowded = useDeferredValue(isCrowded);
  useClaim(pass, check);
  useLateStop(pass, check);

  const { attempt, order, needs } = check;
  const findings = [...bedside, ...check.findings];
  const stop = check.findings.find(isStop);
  const isGreen = findings.length === 0;
  const isTight = deferredIsCrowded && isGreen && attempt.isRoutine === true && !isEditing;
  const isPutAway =
    attempt.isLeft && !isEditing && openFindings(check.findings, attempt.overrides).length === 0;
  const change = (changes: Partial<Line>): void => pass.change(attempt.id, { ...changes, isLeft: false });

  return (
    <Card
      role="article"
      aria-label={order.drugName}
      tone={isGreen ? 'pass' : undefined}
      style={isTight ? styles.tight : styles.card}
    >
      <Stack gap={isTight ? 'none' : 'xs'}>
        <DoseHeading
          check={check}
          hasTick={isTight}
          isOpen={isEditing}
          onToggle={() => setEditing(!isEditing)}
        />
        <RightsStrip
          stateOf={(right) => stateOfRight(right, findings, attempt.overrides)}
          hasIcons={!isTight}
        />
      </Stack>
      <DoseMeasure check={check} />
      {needs.indication && <LastDose dose={check.lastDose} />}
      {(!stop || isOfEntry(stop)) && <Instructions order={order} chart={chart} />}
      {!isPutAway &&
        (stop ? [stop] : check.findings).map((finding) => (
          <FindingNotice
            key={finding.code}
            finding={finding}
            check={check}
            onOverride={(overrides) => change({ overrides })}
          />
        ))}
      {!isPutAway && isScanned(attempt) && (!stop || (isOfEntry(stop) && check.ordered?.range)) && (
        <DoseEntries chart={chart} check={check} isEditing={isEditing} onChange={change} />
      )}
      {(isEditing || stop) && <WaysOut pass={pass} check={check} />}
    </Card>
  );
}, dequal);

const styles = StyleSheet.create({
  card: { paddingTop: space.s, paddingBottom: space.m },
  tight: { paddingTop: 0, paddingBottom: space.xs + 2 },
});
