import { badgeOwner } from '@bedside/clinical/staff';
import { importStaff } from '@bedside/contract/staff';
import { type ReactNode, useState } from 'react';
import { useScan } from '../../scanning/use-scan';
import { useOpen } from '../../shell/routes';
import { useStaff, useWorkingSet } from '../../sync/use-working-set';
import { Header, Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { toast } from '../../ui/toasts';
import { useDebouncedValue } from '../../ui/use-debounced-value';
import { ImportOrAddFooter } from '../imports/import-or-add-footer';
import { t } from './strings';
import { UserList } from './user-list';

const SEARCH_DELAY_MS = 250;

export function StaffScreen(): ReactNode {
  const open = useOpen();
  const staff = useStaff();
  const { facility } = useWorkingSet();
  const [typedSearch, setTypedSearch] = useState('');
  const search = useDebouncedValue(typedSearch.trim(), SEARCH_DELAY_MS);
  useScan(({ code }) => {
    const owner = badgeOwner(code, staff, facility.id);
    if (owner) open({ name: 'User', params: { userId: owner.id } });
    else toast.warning(t('unknownBadge'));
  });

  return (
    <Screen wide requiresNetwork>
      <Header title={t('title')} />
      <SearchField label={t('search')} value={typedSearch} onChange={setTypedSearch} />
      <UserList key={search} search={search} />
      <ImportOrAddFooter
        importSheet={{ title: t('importTitle'), help: t('importHelp'), endpoint: importStaff }}
        addLabel={t('addUser')}
        onAdd={() => open({ name: 'User', params: {} })}
      />
    </Screen>
  );
}
