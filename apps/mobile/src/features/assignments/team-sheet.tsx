import { canTakeCharge, canTakePatients, narrowPlan, type Plan } from '@bedside/clinical/assignments';
import type { Id } from '@bedside/clinical/fields';
import type { StaffMember } from '@bedside/clinical/staff';
import { type ReactNode, useState } from 'react';
import { useStaff } from '../../sync/use-working-set';
import { Button } from '../../ui/button';
import { ChoiceField, MultiChoiceField, type Option } from '../../ui/chips';
import { matchesSearch } from '../../ui/matches-search';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { t } from './strings';
import type { Bed } from './use-plan';

const MOST_FOUND = 8;

export function staffOption({ id, displayName }: StaffMember): Option<Id> {
  return { value: id, label: displayName };
}

export function withNameLike(staff: StaffMember[], typed: string): StaffMember[] {
  return staff.filter(({ displayName }) => matchesSearch(displayName, typed)).slice(0, MOST_FOUND);
}

interface TeamSheetProps {
  unitId: Id;
  beds: Bed[];
  plan: Plan;
  onChange: (plan: Plan) => void;
  onClose: () => void;
}

export function TeamSheet({ unitId, beds, plan, onChange, onClose }: TeamSheetProps): ReactNode {
  const [typed, setTyped] = useState('');
  const nurses = useStaff().filter(canTakePatients);
  const listed = nurses.filter(({ id, unitIds }) => unitIds.includes(unitId) || plan.nurseIds.includes(id));
  const found = typed.trim()
    ? withNameLike(
        nurses.filter((nurse) => !listed.includes(nurse)),
        typed,
      )
    : null;
  const setNurses = (nurseIds: Id[]): void => onChange(narrowPlan(plan, nurseIds, beds));
  const add = (id: Id): void => {
    setNurses([...plan.nurseIds, id]);
    setTyped('');
  };
  return (
    <Sheet title={t('teamTitle')} onClose={onClose} footer={<Button label={t('done')} onPress={onClose} />}>
      <ChoiceField
        label={t('inCharge')}
        options={nurses.filter((nurse) => canTakeCharge(nurse, unitId)).map(staffOption)}
        value={plan.chargeUserId}
        onChange={(chargeUserId) => onChange({ ...plan, chargeUserId })}
      />
      <MultiChoiceField
        label={t('working')}
        options={listed.map(staffOption)}
        value={plan.nurseIds}
        onChange={setNurses}
      />
      <TextField
        kind="name"
        label={t('findOthers')}
        hint={t(found?.length === 0 ? 'nobodyFound' : 'findOthersHint')}
        value={typed}
        onChange={setTyped}
      />
      {found?.map(({ id, displayName }) => (
        <Button key={id} kind="secondary" label={t('add', { name: displayName })} onPress={() => add(id)} />
      ))}
    </Sheet>
  );
}
