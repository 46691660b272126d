import type { CSSProperties, ReactNode } from 'react';
import { Toaster } from 'sonner';
import { radius, typeScale, useTheme } from './theme';
import { useToastOffset } from './toast-exclusion-area';

// sonner-native's animations do not run in a browser. It is a port of sonner, which has the same calls.
export { toast } from 'sonner';

export function Toasts(): ReactNode {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = typeScale.strong;
  const style: CSSProperties = {
    fontFamily,
    fontSize,
    background: colors.ink,
    color: colors.onSolid,
    border: 0,
    borderRadius: radius.card,
    pointerEvents: 'none',
  };
  const offset = { bottom: useToastOffset() };
  return (
    <Toaster
      position="bottom-center"
      offset={offset}
      mobileOffset={offset}
      duration={2500}
      visibleToasts={1}
      toastOptions={{ style }}
    />
  );
}
