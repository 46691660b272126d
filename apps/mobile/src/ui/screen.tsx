import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { type ComponentRef, type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import {
  FlatList,
  type FlatListProps,
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Row, Stack } from './layout';
import { OfflineBanner } from './offline-banner';
import { t } from './strings';
import { Text } from './text';
import { columnWidth, space, useTheme } from './theme';
import { ToastExclusionArea } from './toast-exclusion-area';
import { useAction } from './use-action';

interface ScreenProps {
  /** Uses all of a large display. */
  wide?: boolean;
  /** Its actions are not queued offline, so the offline banner must not promise to send them. */
  requiresNetwork?: boolean;
}

/** Holds a `Header`, a `Body` or `List`, and a `Footer`. */
export function Screen({ wide, requiresNetwork, children }: PropsWithChildren<ScreenProps>): ReactNode {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  return (
    // Android draws edge to edge, so there too the window keeps its size under the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: useTheme().colors.ground }]}
    >
      <View style={[styles.fill, insets]}>
        <OfflineBanner requiresNetwork={requiresNetwork} />
        <View style={[styles.fill, !wide && styles.column]}>{children}</View>
      </View>
    </KeyboardAvoidingView>
  );
}

export function BackButton(): ReactNode {
  const navigation = useNavigation();
  return <IconButton kind="quiet" icon={ArrowLeft} label={t('back')} onPress={() => navigation.goBack()} />;
}

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A home tab, which has nowhere to go back to. */
  isRoot?: boolean;
}

/** Its children are its buttons. */
export function Header({ title, subtitle, isRoot, children }: PropsWithChildren<HeaderProps>): ReactNode {
  return (
    <Row gap="xs" style={[styles.header, isRoot && styles.rootHeader]}>
      {!isRoot && <BackButton />}
      <Stack gap="none" grow>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Row>
  );
}

interface Refreshable {
  /** Turns on pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

interface BodyProps extends Refreshable {
  /** Whenever this changes, the body goes back to its top. */
  topKey?: unknown;
  onScroll?: (offsetY: number) => void;
}

export function Body({ onRefresh, topKey, onScroll, children }: PropsWithChildren<BodyProps>): ReactNode {
  const { run, isRunning } = useAction(() => onRefresh?.());
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  useEffect(() => {
    if (topKey !== undefined) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [topKey]);
  return (
    <ScrollView
      ref={scroller}
      onScroll={onScroll && (({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y))}
      scrollEventThrottle={16}
      // In a browser, what scrolls must be within reach of the keyboard.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, styles.stacked]}
      refreshControl={onRefresh && <RefreshControl refreshing={isRunning} onRefresh={run} />}
    >
      {children}
    </ScrollView>
  );
}

const ROWS_PER_SCREEN = 5;

function Gap(): ReactNode {
  return <View style={styles.gap} />;
}

/** A virtualized `Body` for long lists. Rows are not recycled, so one patient's row state never reaches another's. */
export function List<Item>({
  onRefresh,
  ...props
}: Omit<FlatListProps<Item>, 'onRefresh'> & Refreshable): ReactNode {
  const { run, isRunning } = useAction(() => onRefresh?.());
  return (
    <FlatList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Gap}
      initialNumToRender={ROWS_PER_SCREEN}
      maxToRenderPerBatch={ROWS_PER_SCREEN}
      // Without it, each batch of new rows re-renders all the earlier ones.
      strictMode
      refreshing={isRunning}
      onRefresh={onRefresh && run}
      {...props}
    />
  );
}

/** The main action, under the thumb. */
export function Footer({ children }: PropsWithChildren): ReactNode {
  return (
    <ToastExclusionArea style={[styles.footer, { borderColor: useTheme().colors.line }]}>
      <Stack gap="s" style={styles.column}>
        {children}
      </Stack>
    </ToastExclusionArea>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: columnWidth, alignSelf: 'center' },
  header: { minHeight: 60, paddingLeft: space.xs, paddingRight: space.m, paddingVertical: space.xs },
  rootHeader: { paddingLeft: space.l, paddingTop: space.m },
  content: { paddingHorizontal: space.m, paddingTop: space.s, paddingBottom: space.l },
  stacked: { flexGrow: 1, gap: space.m },
  gap: { height: space.s },
  footer: { paddingHorizontal: space.m, paddingVertical: space.s, borderTopWidth: 1 },
});
