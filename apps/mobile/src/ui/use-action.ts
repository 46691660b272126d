import { useRef, useState } from 'react';
import { signal } from '../platform/signal';
import { explain } from './explain';
import { toast } from './toasts';

const ERROR_TOAST_MS = 8000;

export function showFailure(error: unknown): void {
  signal('caution');
  toast.error(explain(error), { duration: ERROR_TOAST_MS });
}

/** Runs work once however often it is asked for meanwhile, and tells the user if it fails. */
export function useAction(work: () => unknown): { run: () => void; isRunning: boolean } {
  const [isRunning, setRunning] = useState(false);
  // A second tap can land before the render that would disable the button.
  const isLatched = useRef(false);

  const run = async (): Promise<void> => {
    if (isLatched.current) return;
    isLatched.current = true;
    try {
      const result = work();
      if (!(result instanceof Promise)) return;
      setRunning(true);
      await result;
    } catch (error) {
      showFailure(error);
    } finally {
      isLatched.current = false;
      setRunning(false);
    }
  };
  return { run: () => void run(), isRunning };
}
