import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { memo, type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../shell/runtime-context';
import { IconButton } from '../ui/button';
import { Icon } from '../ui/icon';
import { Row, Stack } from '../ui/layout';
import { useIsInFront } from '../ui/overlay';
import { Text } from '../ui/text';
import { t } from './strings';
import { TypedEntry } from './typed-entry';
import { Viewfinder } from './viewfinder';

interface ScanPromptProps {
  /** What to scan next: "Scan the wristband". */
  prompt: string;
  /** False where a typed code could never count, as for a witness's badge. */
  allowsTyping?: boolean;
}

/** A phone can run only one camera preview at a time. */
function FrontViewfinder(): ReactNode {
  return useIsInFront() && <Viewfinder height={120} />;
}

/** Asks for a scan, and offers the camera and typed entry. Whoever is listening gets the code. */
export const ScanPrompt = memo(function ScanPrompt({
  prompt,
  allowsTyping = true,
}: ScanPromptProps): ReactNode {
  const { camera } = useRuntime();
  const { isOn } = useStore(camera);
  const [isTyping, setTyping] = useState(false);
  return (
    <Stack gap="s">
      {isOn && <FrontViewfinder />}
      <Row>
        <Icon of={ScanLine} color="action" />
        <Text variant="strong" color="action" grow aria-live="polite">
          {prompt}
        </Text>
        <IconButton
          icon={isOn ? CameraOff : Camera}
          label={t(isOn ? 'cameraOff' : 'cameraOn')}
          onPress={() => camera.setState({ isOn: !isOn })}
        />
        {allowsTyping && <IconButton icon={Keyboard} label={t('type')} onPress={() => setTyping(true)} />}
      </Row>
      {isTyping && <TypedEntry onClose={() => setTyping(false)} />}
    </Stack>
  );
});
