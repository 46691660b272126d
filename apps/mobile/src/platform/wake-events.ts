import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// By default netinfo probes a public address. A ward may have no way out, and only our server matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function onNetworkChange(listener: (isConnected: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}

export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
