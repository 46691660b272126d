import X from 'lucide-react-native/icons/x';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { signal } from '../platform/signal';
import type { ScanListener } from '../scanning/scan-router';
import { useScanLayer } from '../scanning/use-scan';
import { Button, IconButton } from './button';
import { Row } from './layout';
import { Overlay } from './overlay';
import { t } from './strings';
import { Text } from './text';
import { TypingListenerContext } from './text-field';
import { columnWidth, radius, space, useTheme } from './theme';
import { ToastExclusionArea } from './toast-exclusion-area';
import { toast } from './toasts';

/** The title does not scroll, so at larger scales a long drug name would leave no room for the content. */
const MAX_TITLE_SCALE = 1.25;

interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** While a sheet is open it alone hears scans. Without this it turns them away. */
  onScan?: ScanListener;
}

function turnScanAway(): void {
  signal('caution');
  toast.warning(t('closeFirst'));
}

/** A dialog at the bottom of the screen, open while it is mounted. A stray touch outside does not close it. */
export function Sheet({
  title,
  onClose,
  footer,
  onScan = turnScanAway,
  children,
}: PropsWithChildren<SheetProps>): ReactNode {
  const { colors } = useTheme();
  const [hasTypedText, setHasTypedText] = useState(false);
  const [isConfirmingDiscard, setConfirmingDiscard] = useState(false);
  useScanLayer('dialog', onScan);
  // On Android the back button also hides the keyboard, so it is often pressed once too often.
  const handleBack = hasTypedText ? () => setConfirmingDiscard(true) : onClose;
  return (
    <Overlay onBack={handleBack}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <SafeAreaView
          edges={['bottom']}
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.sheet, { backgroundColor: colors.ground }]}
        >
          <Row top style={styles.header}>
            <Text
              variant="title"
              role="heading"
              grow
              maxFontSizeMultiplier={MAX_TITLE_SCALE}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton kind="quiet" icon={X} label={t('close')} onPress={onClose} />
          </Row>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <TypingListenerContext value={() => setHasTypedText(true)}>{children}</TypingListenerContext>
          </ScrollView>
          {footer ? <ToastExclusionArea style={styles.footer}>{footer}</ToastExclusionArea> : null}
        </SafeAreaView>
      </KeyboardAvoidingView>
      {isConfirmingDiscard && (
        <DiscardQuestion onConfirm={onClose} onClose={() => setConfirmingDiscard(false)} />
      )}
    </Overlay>
  );
}

interface QuestionProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => unknown;
  onClose: () => void;
}

/** Asks before something that cannot be undone. */
export function Question({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}: QuestionProps): ReactNode {
  const buttons = (
    <>
      <Button label={confirmLabel} onPress={onConfirm} />
      <Button kind="secondary" label={cancelLabel ?? t('cancel')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={buttons}>
      <Text>{message}</Text>
    </Sheet>
  );
}

export function DiscardQuestion(handlers: Pick<QuestionProps, 'onConfirm' | 'onClose'>): ReactNode {
  return (
    <Question
      title={t('discardTitle')}
      message={t('discardMessage')}
      confirmLabel={t('discard')}
      cancelLabel={t('keepEditing')}
      {...handlers}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', paddingTop: 64 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: columnWidth,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: { padding: space.s, paddingLeft: space.l },
  title: { paddingTop: space.s + 2, paddingBottom: space.xs },
  content: { gap: space.m, paddingHorizontal: space.l, paddingBottom: space.l },
  footer: { gap: space.s, paddingHorizontal: space.l, paddingTop: space.s, paddingBottom: space.m },
});
