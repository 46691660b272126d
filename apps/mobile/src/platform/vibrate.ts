import { Vibration } from 'react-native';

/** The pattern is pauses and buzzes in turn, in milliseconds. */
export function vibrate(pattern: number[]): void {
  Vibration.vibrate(pattern);
}
