import { type PropsWithChildren, type ReactNode, startTransition, useEffect, useState } from 'react';

/** Mounts `children` one frame late, so that the frame with a scan's verdict does not wait for them. */
export function AfterFirstFrame({
  isEnabled,
  children,
}: PropsWithChildren<{ isEnabled: boolean }>): ReactNode {
  const [isMounted, setMounted] = useState(!isEnabled);
  useEffect(() => {
    // Under `useDeferredValue`, `children` would skip their own initial values and render whole lists at once.
    const frameId = requestAnimationFrame(() => startTransition(() => setMounted(true)));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isMounted && children;
}
