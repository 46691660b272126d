import { type PushKind, pushKinds } from '@bedside/contract/push';
import {
  addNotificationResponseReceivedListener,
  AndroidAudioUsage,
  AndroidImportance,
  clearLastNotificationResponse,
  getExpoPushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  PermissionStatus,
  requestPermissionsAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

export const canTakePushes: boolean = true;

let token: string | undefined;

async function createChannels(): Promise<void> {
  for (const [kind, { title, sound }] of Object.entries(pushKinds)) {
    await setNotificationChannelAsync(kind, {
      name: title,
      sound,
      importance: AndroidImportance.HIGH,
      enableVibrate: true,
      // The alarm volume still sounds on a phone whose ringer is off.
      audioAttributes: { usage: AndroidAudioUsage.ALARM },
    });
  }
}

/** Null where the phone's settings forbid notifications. */
export async function getPushToken(): Promise<string | null> {
  // Android asks for permission only once there is a channel.
  if (Platform.OS === 'android') await createChannels();
  const current = await getPermissionsAsync();
  // Android 13 and later report `denied`, not `undetermined`, before the first request.
  const { status } = !current.granted && current.canAskAgain ? await requestPermissionsAsync() : current;
  if (status !== PermissionStatus.GRANTED) return null;
  token ??= (await getExpoPushTokenAsync()).data;
  return token;
}

export function onPushOpened(listener: (kind: PushKind) => void): () => void {
  const handleResponse = ({ notification }: NotificationResponse): void => {
    clearLastNotificationResponse();
    listener(notification.request.content.data?.kind as PushKind);
  };
  // The response that launched the app was emitted before this subscription existed.
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
