import { canTakePatients } from '@bedside/clinical/assignments';
import type { Id } from '@bedside/clinical/fields';
import { type Addressees, messageFacts, type ThreadRole, threadRoleSchema } from '@bedside/clinical/messages';
import { zodResolver } from '@hookform/resolvers/zod';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { type ReactNode, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { ScreenProps } from '../../shell/routes';
import { useRuntime } from '../../shell/runtime-context';
import { useChart } from '../../sync/use-chart';
import { useRecordFacts } from '../../sync/use-queue';
import { useStaff, useWorkingSet } from '../../sync/use-working-set';
import { Button } from '../../ui/button';
import { Checkbox, MultiChoiceField } from '../../ui/chips';
import type { InputProps } from '../../ui/field';
import { Bound, LeaveGuard } from '../../ui/form';
import { Row } from '../../ui/layout';
import { Pill } from '../../ui/pill';
import { Body, Footer } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { staffOption, withNameLike } from '../assignments/team-sheet';
import { useResponsiblePatientIds } from '../assignments/use-duty';
import { t } from './strings';
import { tagLook } from './tag';
import { ThreadFrame } from './thread-frame';

type AddresseesFieldProps = Omit<InputProps<Addressees>, 'label'> & { patientId: Id | null };

/** It offers only people who may see the patient. A nurse lent by another unit is reached by role. */
function AddresseesField({ value, onChange, error, patientId }: AddresseesFieldProps): ReactNode {
  const [typed, setTyped] = useState('');
  const { me } = useWorkingSet();
  const unitId = useChart(patientId).data?.patient.unitId;
  const colleagues = useStaff()
    .filter(canTakePatients)
    .filter(
      ({ id, unitIds }) =>
        id !== me.id && (unitId ? [unitId] : me.unitIds).some((one) => unitIds.includes(one)),
    );
  const found = withNameLike(colleagues, typed);
  const offered = colleagues.filter((one) => found.includes(one) || value.userIds.includes(one.id));
  const roles = threadRoleSchema.options.filter((role) => patientId !== null || role !== 'patient-nurse');
  return (
    <>
      <MultiChoiceField
        label={t('toRole')}
        error={error}
        options={roles.map((role) => ({ value: role, label: t(`role.${role}`) }))}
        value={value.roles}
        onChange={(chosen) => onChange({ ...value, roles: chosen })}
      />
      {colleagues.length > 0 && (
        <MultiChoiceField
          label={t('toPeople')}
          options={offered.map(staffOption)}
          value={value.userIds}
          onChange={(userIds) => onChange({ ...value, userIds })}
        />
      )}
      {(typed !== '' || found.length < colleagues.length) && (
        <TextField kind="name" label={t('findPeople')} value={typed} onChange={setTyped} />
      )}
    </>
  );
}

/** The default addressee of a new thread. It is never a role that the user holds. */
function useDefaultRoles(patientId: Id | null): ThreadRole[] {
  const { me } = useWorkingSet();
  const ownPatientIds = useResponsiblePatientIds();
  if (patientId !== null && !ownPatientIds.includes(patientId)) return ['patient-nurse'];
  return me.role === 'charge' ? [] : ['charge-nurse'];
}

function NewThreadForm({ route: { params }, navigation }: ScreenProps<'NewThread'>): ReactNode {
  const { patientId, contextType, contextId, orderKind = null, subject = null, firstWords = '' } = params;
  const [{ newId }, record] = [useRuntime(), useRecordFacts()];
  const [threadId, setThreadId] = useState<Id | null>(null);
  const tag = { contextType, contextId, orderKind, subject };
  const defaultRoles = useDefaultRoles(patientId);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(messageFacts.thread),
    defaultValues: {
      tag,
      to: { userIds: [], roles: defaultRoles },
      text: firstWords,
      isUrgent: false,
    },
  });
  const send = handleSubmit(async (body) => {
    const id = newId();
    await record({ id, kind: 'thread', patientId, body });
    setThreadId(id);
  });
  useEffect(() => {
    if (threadId) navigation.replace('Thread', { patientId, threadId });
  }, [navigation, patientId, threadId]);

  return (
    <>
      <Body>
        {contextType !== 'patient' && (
          <Row>
            <Pill tone="info" {...tagLook(tag)} />
          </Row>
        )}
        <Bound control={control} name="text">
          {(field) => <TextField kind="note" label={t('message')} {...field} />}
        </Bound>
        <Bound control={control} name="to">
          {(field) => <AddresseesField patientId={patientId} {...field} />}
        </Bound>
        <Bound control={control} name="isUrgent">
          {(field) => <Checkbox label={t('urgent')} {...field} />}
        </Bound>
      </Body>
      <Footer>
        <Button icon={SendHorizontal} label={t('send')} disabled={threadId !== null} onPress={send} />
      </Footer>
      <LeaveGuard isDirty={formState.isDirty && threadId === null} isDone={false} />
    </>
  );
}

export function NewThreadScreen(props: ScreenProps<'NewThread'>): ReactNode {
  const { patientId, contextId } = props.route.params;
  return (
    <ThreadFrame patientId={patientId} title={t('newMessage')}>
      <NewThreadForm key={contextId} {...props} />
    </ThreadFrame>
  );
}
