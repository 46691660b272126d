import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { Unreachable } from '../sync/transport';
import type { Query } from '../sync/use-query';
import { Button } from './button';
import { explain } from './explain';
import { Icon, type IconShape } from './icon';
import { t } from './strings';
import { Text } from './text';
import { radius, space, useTheme } from './theme';

interface EmptyStateProps {
  icon: IconShape;
  title: string;
  /** What to do next. */
  message?: string;
}

export function EmptyState({
  icon,
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  return (
    <View style={styles.centre}>
      <View style={[styles.disc, { backgroundColor: useTheme().tones.info.soft }]}>
        <Icon of={icon} color="info" size={32} />
      </View>
      <Text variant="heading" center>
        {title}
      </Text>
      {message ? (
        <Text color="muted" center>
          {message}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

/** The loading, offline or error state of a query that has no data. */
export function Unloaded({ query: { error, refresh } }: { query: Query<unknown> }): ReactNode {
  const { colors } = useTheme();
  if (!error)
    return (
      <ActivityIndicator aria-label={t('loading')} size="large" color={colors.action} style={styles.centre} />
    );
  const isOffline = error instanceof Unreachable;
  return (
    // With large text, Retry can fall below the bottom of a small screen.
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fill}>
      <EmptyState
        icon={isOffline ? WifiOff : CircleAlert}
        title={t(isOffline ? 'notLoadedOffline' : 'notLoaded')}
        message={explain(error)}
      >
        <Button kind="secondary" label={t('retry')} onPress={refresh} />
      </EmptyState>
    </ScrollView>
  );
}

export function Loaded<Data>({
  query,
  children,
}: {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  return query.data === undefined ? <Unloaded query={query} /> : children(query.data);
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.m, padding: space.xl },
  fill: { flexGrow: 1 },
  disc: { padding: space.l, borderRadius: radius.pill },
});
