import {
  type BarcodeScanningResult,
  type BarcodeSettings,
  CameraView,
  useCameraPermissions,
} from 'expo-camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { type ReactNode, useEffect, useState } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { onForeground } from '../platform/wake-events';
import { useRuntime } from '../shell/runtime-context';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { radius, viewfinderColors } from '../ui/theme';
import { HEARTBEAT_INTERVAL_MS } from './camera-sightings';
import { prepareDecoder } from './decoder';
import { t } from './strings';

prepareDecoder();

const settings: BarcodeSettings = {
  barcodeTypes: ['code128', 'code39', 'datamatrix', 'qr', 'aztec', 'pdf417', 'upc_a', 'ean13', 'itf14'],
};

function CameraDenied({ askAgain }: { askAgain: () => Promise<unknown> }): ReactNode {
  const isWeb = Platform.OS === 'web';
  return (
    <Notice
      tone="caution"
      icon={CameraOff}
      title={t('denied')}
      message={t(isWeb ? 'deniedInBrowser' : 'deniedOnPhone')}
    >
      {isWeb ? (
        <Button kind="secondary" label={t('askAgain')} onPress={askAgain} />
      ) : (
        <Button kind="secondary" label={t('openSettings')} onPress={() => Linking.openSettings()} />
      )}
    </Notice>
  );
}

/** The camera as a source of scans, or the reason why it cannot be one. With no height it fills its parent. */
export function Viewfinder({ height }: { height?: number }): ReactNode {
  const { scans, sightings } = useRuntime();
  const [permission, ask, check] = useCameraPermissions({ request: true });
  const [hasFailed, setFailed] = useState(false);

  useEffect(() => onForeground(() => void check()), [check]);
  useEffect(() => {
    const recordHeartbeat = (): void => sightings.recordHeartbeat(performance.now());
    const interval = setInterval(recordHeartbeat, HEARTBEAT_INTERVAL_MS);
    recordHeartbeat();
    return () => {
      clearInterval(interval);
      sightings.pause(performance.now());
    };
  }, [sightings]);

  // On web expo-camera keeps the first callback that it is given, so this one closes over nothing that changes.
  const onSighting = ({ raw, data }: BarcodeScanningResult): void => {
    // On Android `data` can lose GS1's separators.
    const code = raw ?? data;
    if (sightings.isNew(code, performance.now())) scans.report({ method: 'camera', code });
  };

  if (permission && !permission.granted) return <CameraDenied askAgain={ask} />;
  if (hasFailed)
    return <Notice tone="caution" icon={CameraOff} title={t('noCamera')} message={t('noCameraHelp')} />;
  return (
    <View role="img" aria-label={t('viewfinder')} style={[styles.frame, height ? { height } : styles.fill]}>
      {permission && (
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          barcodeScannerSettings={settings}
          onBarcodeScanned={onSighting}
          onCameraReady={() => sightings.resume(performance.now())}
          onMountError={() => setFailed(true)}
        />
      )}
      <View style={styles.sight} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: viewfinderColors.ground,
  },
  fill: { flex: 1, minHeight: 160 },
  sight: {
    width: '76%',
    height: '62%',
    maxHeight: 180,
    borderWidth: 2,
    borderRadius: radius.field,
    borderColor: viewfinderColors.sight,
    boxShadow: `0 0 0 999px ${viewfinderColors.shade}`,
  },
});
