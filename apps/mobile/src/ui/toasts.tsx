import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Toaster } from 'sonner-native';
import { Icon } from './icon';
import { toneIcons } from './notice';
import { radius, space, typeScale, useTheme } from './theme';
import { useToastOffset } from './toast-exclusion-area';

export { toast } from 'sonner-native';

/** The buttons under a toast must still receive touches. */
function TouchTransparentWrapper({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.wrapper}>{children}</View>;
}

export function Toasts(): ReactNode {
  const { colors } = useTheme();
  const [success, warning, info] = [toneIcons.pass, toneIcons.caution, toneIcons.info].map((shape, index) => (
    <Icon key={index} of={shape} color="onSolid" />
  ));
  return (
    <Toaster
      position="bottom-center"
      offset={useToastOffset()}
      duration={2500}
      visibleToasts={1}
      ToastWrapper={TouchTransparentWrapper}
      icons={{ success, warning, info, error: warning }}
      toastOptions={{
        style: { backgroundColor: colors.ink, borderRadius: radius.card, padding: space.m },
        titleStyle: { ...typeScale.strong, fontWeight: 'normal', color: colors.onSolid },
        descriptionStyle: { ...typeScale.caption, color: colors.onSolid },
      }}
    />
  );
}

const styles = StyleSheet.create({ wrapper: { width: '100%', pointerEvents: 'none' } });
