import type { Patient } from '@bedside/clinical/patients';
import type { Chart } from '@bedside/contract/patients';
import MessageSquare from 'lucide-react-native/icons/message-square';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { type ReactNode, useState } from 'react';
import { useOpen } from '../../shell/routes';
import { useWorkingSet } from '../../sync/use-working-set';
import { Button } from '../../ui/button';
import { LinkCard } from '../../ui/card';
import { useTimes } from '../../ui/format';
import { Pill } from '../../ui/pill';
import { Footer, Header, Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { formatIdentifiers } from '../patients/identity';
import { t } from './strings';
import { newThreadAbout } from './tag';
import { ThreadList } from './thread-list';
import { useInbox, usePatientThreads, useUnreadCount } from './use-threads';

function PatientPicker({ onClose }: { onClose: () => void }): ReactNode {
  const [{ census, assignedPatientIds }, { today }, open] = [useWorkingSet(), useTimes(), useOpen()];
  const rank = ({ id }: Patient): number => Number(!assignedPatientIds.includes(id));
  const choose = ({ id }: Patient): void => {
    onClose();
    open(newThreadAbout(id));
  };
  return (
    <Sheet title={t('aboutWhom')} onClose={onClose}>
      {census.length === 0 && <Text>{t('noPatients')}</Text>}
      {[...census]
        .sort((a, b) => rank(a) - rank(b))
        .map((patient) => (
          <LinkCard
            key={patient.id}
            title={t('patientInRoom', { room: patient.room, name: patient.name })}
            detail={formatIdentifiers(patient, today)}
            onPress={() => choose(patient)}
          />
        ))}
    </Sheet>
  );
}

export function InboxScreen(): ReactNode {
  const [isPicking, setPicking] = useState(false);
  return (
    <Screen>
      <Header isRoot title={t('title')} />
      <ThreadList query={useInbox()} />
      <Footer>
        <Button icon={SquarePen} label={t('newMessage')} onPress={() => setPicking(true)} />
      </Footer>
      {isPicking && <PatientPicker onClose={() => setPicking(false)} />}
    </Screen>
  );
}

export function MessagesTab({ chart: { patient } }: { chart: Chart }): ReactNode {
  const open = useOpen();
  return (
    <>
      <ThreadList query={usePatientThreads(patient.id)} patientId={patient.id} />
      <Footer>
        <Button icon={SquarePen} label={t('newMessage')} onPress={() => open(newThreadAbout(patient.id))} />
      </Footer>
    </>
  );
}

export function UnreadPill({ patient }: { patient: Patient }): ReactNode {
  const count = useUnreadCount(patient.id);
  return count > 0 && <Pill tone="info" icon={MessageSquare} label={t('unread', { count })} />;
}
