import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useIsOnline, useRuntime } from '../shell/runtime-context';
import { Icon } from './icon';
import { Row } from './layout';
import { t } from './strings';
import { Text } from './text';
import { space, useTheme } from './theme';

export function OfflineBanner({ requiresNetwork }: { requiresNetwork?: boolean }): ReactNode {
  const backgroundColor = useTheme().tones.neutral.ink;
  const isSignedIn = useStore(useRuntime().session.state, ({ signIn }) => signIn !== null);
  if (useIsOnline() || !isSignedIn) return null;
  return (
    <Row role="status" style={[styles.banner, { backgroundColor }]}>
      <Icon of={WifiOff} color="onSolid" size={15} />
      <Text variant="label" color="onSolid">
        {t(requiresNetwork ? 'offlineNetworkRequired' : 'offline')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ banner: { justifyContent: 'center', padding: space.xs } });
