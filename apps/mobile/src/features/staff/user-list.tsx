import type { Unit } from '@bedside/clinical/facility';
import type { User } from '@bedside/contract/staff';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useOpen } from '../../shell/routes';
import { useWorkingSet } from '../../sync/use-working-set';
import { Button } from '../../ui/button';
import { LinkCard } from '../../ui/card';
import { Pill } from '../../ui/pill';
import { List } from '../../ui/screen';
import { EmptyState, Loaded } from '../../ui/states';
import { space } from '../../ui/theme';
import { useAction } from '../../ui/use-action';
import { t as moreText } from '../more/strings';
import { t } from './strings';
import { useUserSearch } from './use-users';

const MIN_CARD_WIDTH = 360;

function describeUser({ role, unitIds }: User, units: Unit[]): string {
  const roleName = moreText(`role.${role}`);
  if (role === 'admin') return roleName;
  const unitNames = units.filter(({ id }) => unitIds.includes(id)).map(({ name }) => name);
  return `${roleName} · ${unitNames.join(', ') || t('noUnit')}`;
}

/** Loads the next page when the end is near. Its button does the same, for when that has failed. */
export function UserList({ search }: { search: string }): ReactNode {
  const open = useOpen();
  const { units } = useWorkingSet();
  const { query, loadNextPage } = useUserSearch(search);
  const { run: showMore, isRunning } = useAction(loadNextPage);
  const columnCount = Math.max(1, Math.floor(useWindowDimensions().width / MIN_CARD_WIDTH));
  return (
    <Loaded query={query}>
      {({ users, next }) => (
        <List
          // FlatList cannot change `numColumns` while it is mounted.
          key={columnCount}
          numColumns={columnCount}
          data={users}
          keyExtractor={({ id }) => id}
          onRefresh={query.refresh}
          onEndReached={showMore}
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
          ListFooterComponent={
            next ? (
              <Button
                kind="quiet"
                label={t(isRunning ? 'loadingMore' : 'showMore')}
                disabled={isRunning}
                onPress={showMore}
              />
            ) : undefined
          }
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: space.xs },
});
