import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import caution from '../../assets/sounds/caution.wav';
import pass from '../../assets/sounds/pass.wav';
import stop from '../../assets/sounds/stop.wav';

const players = new Map<number, AudioPlayer>();

/** Plays even with the ringer off, as it is on most ward phones. */
export async function playSound(asset: number): Promise<void> {
  if (players.size === 0)
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  const player = players.get(asset) ?? createAudioPlayer(asset);
  players.set(asset, player);
  await player.seekTo(0);
  player.play();
}

const signals = {
  pass: { sound: pass, haptic: NotificationFeedbackType.Success },
  caution: { sound: caution, haptic: NotificationFeedbackType.Warning },
  stop: { sound: stop, haptic: NotificationFeedbackType.Error },
};

/** The sound and vibration of a verdict. The screen shows it too, so a device with neither loses nothing. */
export function signal(verdict: keyof typeof signals): void {
  const { sound, haptic } = signals[verdict];
  void Promise.allSettled([playSound(sound), notificationAsync(haptic)]);
}
