import type { Scan } from '@bedside/clinical/identification';
import { attest, type Witnessed, witnessProblem, type WitnessProblem } from '@bedside/clinical/medications';
import type { MedOrder } from '@bedside/clinical/orders';
import type { Patient } from '@bedside/clinical/patients';
import { badgeOwner } from '@bedside/clinical/staff';
import UserCheck from 'lucide-react-native/icons/user-check';
import { type ReactNode, useState } from 'react';
import { signal } from '../../platform/signal';
import { ScanPrompt } from '../../scanning/scan-prompt';
import { useStaff, useWorkingSet } from '../../sync/use-working-set';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useTimes } from '../../ui/format';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Pill } from '../../ui/pill';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useAuditTrail } from '../patients/identification';
import { formatIdentifiers } from '../patients/identity';
import { t } from './strings';
import { joinDetails, nameOf } from './wording';

interface WitnessProps {
  patient: Patient;
  order: MedOrder;
  /** The dose or rate, in words. */
  what: string;
  subject: string;
  onWitness: (witnessed: Witnessed) => void;
}

function WitnessSheet({
  patient,
  order,
  what,
  subject,
  onWitness,
  onClose,
}: WitnessProps & { onClose: () => void }): ReactNode {
  const [staff, { me, facility }, audit, { today }] = [
    useStaff(),
    useWorkingSet(),
    useAuditTrail(),
    useTimes(),
  ];
  const [problem, setProblem] = useState<WitnessProblem | null>(null);

  const onScan = (scan: Scan): void => {
    const member = scan.method === 'typed' ? undefined : badgeOwner(scan.code, staff, facility.id);
    const cause = witnessProblem(member, me.id);
    signal(cause ? 'stop' : 'pass');
    setProblem(cause);
    if (cause) {
      // Even an unknown code may be someone's new badge, and the audit trail must hold none.
      const body = {
        check: 'witness',
        cause,
        scan: { ...scan, code: member?.id ?? 'withheld' },
        orderId: order.id,
      } as const;
      audit({ kind: 'mismatch', patientId: patient.id, body });
    } else if (member) {
      onWitness(attest(member.id, scan.code, subject));
      onClose();
    }
  };

  return (
    <Sheet
      title={t('witness')}
      onClose={onClose}
      onScan={onScan}
      footer={<ScanPrompt prompt={t('scanBadge')} allowsTyping={false} />}
    >
      <Card>
        <Text variant="label" color="muted">
          {joinDetails(patient.name, formatIdentifiers(patient, today))}
        </Text>
        <Text variant="heading">{nameOf(order)}</Text>
        <Text variant="title" color="action">
          {what}
        </Text>
      </Card>
      {problem ? (
        <Notice tone="stop" title={t(`witness.${problem}`)} message={t('witnessHelp')} />
      ) : (
        <Text>{t('witnessHelp')}</Text>
      )}
    </Sheet>
  );
}

/** Asks a second nurse for their badge, and then says who it was. */
export function WitnessButton({
  witnessed,
  ...props
}: WitnessProps & { witnessed: Witnessed | undefined }): ReactNode {
  const [isAsking, setAsking] = useState(false);
  const witness = useStaff().find(
    ({ id }) => witnessed?.subject === props.subject && id === witnessed.witness.userId,
  );
  if (witness) {
    return (
      <Row>
        <Pill tone="pass" icon={UserCheck} label={t('witnessedBy', { name: witness.displayName })} />
      </Row>
    );
  }
  return (
    <>
      <Button
        kind="secondary"
        tone="caution"
        icon={UserCheck}
        label={t('getWitness')}
        onPress={() => setAsking(true)}
      />
      {isAsking && <WitnessSheet {...props} onClose={() => setAsking(false)} />}
    </>
  );
}
