import type { Unit } from '@bedside/clinical/facility';
import { badgeOwner } from '@bedside/clinical/staff';
import { importStaff, type User } from '@bedside/contract/staff';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useScan } from '../../scanning/use-scan';
import { useOpen } from '../../shell/routes';
import { useStaff, useWorkingSet } from '../../sync/use-working-set';
import { Button } from '../../ui/button';
import { LinkCard } from '../../ui/card';
import { Row } from '../../ui/layout';
import { matchesSearch } from '../../ui/matches-search';
import { Pill } from '../../ui/pill';
import { Footer, Header, List, Screen } from '../../ui/screen';
import { EmptyState, Loaded } from '../../ui/states';
import { SearchField } from '../../ui/search-field';
import { space } from '../../ui/theme';
import { toast } from '../../ui/toasts';
import { ImportSheet } from '../imports/import-sheet';
import { t as moreText } from '../more/strings';
import { t } from './strings';
import { useUsers } from './use-users';

const MIN_CARD_WIDTH = 360;

function describeUser({ role, unitIds }: User, units: Unit[]): string {
  const roleName = moreText(`role.${role}`);
  if (role === 'admin') return roleName;
  const unitNames = units.filter(({ id }) => unitIds.includes(id)).map(({ name }) => name);
  return `${roleName} · ${unitNames.join(', ') || t('noUnit')}`;
}

function filterUsers(users: User[], units: Unit[], search: string): User[] {
  return users.filter((user) =>
    matchesSearch(`${user.displayName} ${user.authSubject} ${describeUser(user, units)}`, search),
  );
}

function UserList({ users, onRefresh }: { users: User[]; onRefresh: () => Promise<unknown> }): ReactNode {
  const open = useOpen();
  const { units } = useWorkingSet();
  const columnCount = Math.max(1, Math.floor(useWindowDimensions().width / MIN_CARD_WIDTH));
  return (
    <List
      // FlatList cannot change `numColumns` while it is mounted.
      key={columnCount}
      numColumns={columnCount}
      data={users}
      keyExtractor={({ id }) => id}
      onRefresh={onRefresh}
      renderItem={({ item: user }) => (
        <View style={columnCount > 1 && [styles.cell, { width: `${100 / columnCount}%` }]}>
          <LinkCard
            title={user.displayName}
            detail={describeUser(user, units)}
            onPress={() => open({ name: 'User', params: { userId: user.id } })}
          >
            {!user.active && <Pill label={t('deactivated')} />}
          </LinkCard>
        </View>
      )}
      ListEmptyComponent={<EmptyState icon={Users} title={t('noMatch')} message={t('noMatchHelp')} />}
    />
  );
}

export function StaffScreen(): ReactNode {
  const open = useOpen();
  const query = useUsers();
  const staff = useStaff();
  const { facility, units } = useWorkingSet();
  const [search, setSearch] = useState('');
  const [isImporting, setImporting] = useState(false);
  useScan(({ code }) => {
    const owner = badgeOwner(code, staff, facility.id);
    if (owner) open({ name: 'User', params: { userId: owner.id } });
    else toast.warning(t('unknownBadge'));
  });

  return (
    <Screen wide requiresNetwork>
      <Header title={t('title')} />
      <SearchField label={t('search')} value={search} onChange={setSearch} />
      <Loaded query={query}>
        {({ users }) => <UserList users={filterUsers(users, units, search)} onRefresh={query.refresh} />}
      </Loaded>
      <Footer>
        <Row>
          <Button kind="secondary" icon={FileUp} label={t('import')} onPress={() => setImporting(true)} />
          <Button grow icon={Plus} label={t('addUser')} onPress={() => open({ name: 'User', params: {} })} />
        </Row>
      </Footer>
      {isImporting && (
        <ImportSheet
          title={t('importTitle')}
          help={t('importHelp')}
          endpoint={importStaff}
          onClose={() => setImporting(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: space.xs },
});
