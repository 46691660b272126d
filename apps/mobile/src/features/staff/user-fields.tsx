import { plainCode } from '@bedside/clinical/identification';
import { roleSchema } from '@bedside/clinical/staff';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { signal } from '../../platform/signal';
import { ScanPrompt } from '../../scanning/scan-prompt';
import { useScan } from '../../scanning/use-scan';
import { useWorkingSet } from '../../sync/use-working-set';
import { Card } from '../../ui/card';
import { Checkbox, ChoiceField, MultiChoiceField } from '../../ui/chips';
import { Bound } from '../../ui/form';
import { TextField } from '../../ui/text-field';
import { toast } from '../../ui/toasts';
import { t as moreText } from '../more/strings';
import { t } from './strings';
import type { UserControl } from './user-values';

const roleOptions = roleSchema.options.map((value) => ({ value, label: moreText(`role.${value}`) }));

interface UserFieldsProps {
  control: UserControl;
  hasStoredBadge: boolean;
}

function BadgeFields({ control, hasStoredBadge }: UserFieldsProps): ReactNode {
  const { field: badge, fieldState } = useController({ control, name: 'newBadge' });
  useScan(({ code }) => {
    badge.onChange(plainCode(code));
    signal('pass');
    // The field can be outside the viewport.
    toast.success(t('badgeScanned'));
  });
  return (
    <Card>
      <ScanPrompt prompt={t('scanBadge')} allowsTyping={false} />
      <TextField
        kind="code"
        label={t('badgeCode')}
        hint={t(hasStoredBadge ? 'badgeStoredHint' : 'badgeHint')}
        value={badge.value}
        onChange={badge.onChange}
        error={fieldState.error?.message}
      />
      {hasStoredBadge && badge.value === '' && (
        <Bound control={control} name="removesBadge">
          {(field) => <Checkbox {...field} label={t('removeBadge')} />}
        </Bound>
      )}
    </Card>
  );
}

export function UserFields({ control, hasStoredBadge }: UserFieldsProps): ReactNode {
  const unitOptions = useWorkingSet().units.map(({ id, name }) => ({ value: id, label: name }));
  const isAdministrator = useWatch({ control, name: 'role' }) === 'admin';
  const roleHint = isAdministrator ? t('adminHint') : undefined;
  const unitsHint = t(unitOptions.length > 0 ? 'unitsHint' : 'noUnitsHint');
  return (
    <>
      <Bound control={control} name="displayName">
        {(field) => <TextField {...field} kind="name" label={t('name')} />}
      </Bound>
      <Bound control={control} name="authSubject">
        {(field) => <TextField {...field} kind="code" label={t('subject')} hint={t('subjectHint')} />}
      </Bound>
      <Bound control={control} name="role">
        {(field) => <ChoiceField {...field} label={t('role')} hint={roleHint} options={roleOptions} />}
      </Bound>
      {!isAdministrator && (
        <Bound control={control} name="unitIds">
          {(field) => (
            <MultiChoiceField {...field} label={t('units')} hint={unitsHint} options={unitOptions} />
          )}
        </Bound>
      )}
      <BadgeFields control={control} hasStoredBadge={hasStoredBadge} />
    </>
  );
}
