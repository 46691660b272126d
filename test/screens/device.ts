import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';

export const pressByName = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

/** Registers tests only under the Android preset. */
export function describeAndroid(name: string, defineTests: () => void) {
  if (Platform.OS === 'android') describe(name, defineTests);
}

export const pressHardwareBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

/** Advances the wall clock with no timer firing, as in a suspended app, and returns to the foreground. */
export async function resumeAfterMinutes(minutes: number) {
  const dateNow = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + minutes * 60_000);
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls.filter((_, index) => results[index].value.remove.mock.calls.length === 0);
  await act(async () => {
    for (const [, listener] of listeners) listener('active');
    dateNow.mockRestore();
  });
}

/** Until the test ends, timeouts and intervals that are set from now on fire only through `advanceTimers`. */
export function freezeTimers() {
  jest.useFakeTimers({
    doNotFake: [
      'Date',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
      'requestAnimationFrame',
      'cancelAnimationFrame',
    ],
  });
}

export const advanceTimers = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

/** The preset's `requestAnimationFrame` is a timeout of 0 ms, which has a `clock` while timers are frozen. */
export const waitForFrame = () =>
  'clock' in setTimeout ? advanceTimers(0) : act(() => new Promise(requestAnimationFrame));

/** `waitFor` would advance the timers. */
export async function waitWithFrozenTimers(condition: () => boolean) {
  const deadlineMs = Date.now() + 20_000;
  while (!condition()) {
    if (Date.now() > deadlineMs) throw new Error(`Timed out waiting for ${String(condition)}`);
    await act(() => new Promise(setImmediate));
  }
}
