import Keyboard from 'lucide-react-native/icons/keyboard';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { Button } from '../ui/button';
import { useIsInFront } from '../ui/overlay';
import { Body, Footer } from '../ui/screen';
import { Text } from '../ui/text';
import { t } from './strings';
import { TypedEntry } from './typed-entry';
import { Viewfinder } from './viewfinder';

/** The `Body` and `Footer` of a screen that only scans. `children` go above the viewfinder. */
export function CameraScanner({
  instructions,
  children,
}: PropsWithChildren<{ instructions: string }>): ReactNode {
  const [isTyping, setTyping] = useState(false);
  return (
    <>
      <Body>
        {children}
        {useIsInFront() && <Viewfinder />}
        <Text color="muted" center>
          {instructions}
        </Text>
      </Body>
      <Footer>
        <Button kind="secondary" icon={Keyboard} label={t('type')} onPress={() => setTyping(true)} />
      </Footer>
      {isTyping && <TypedEntry onClose={() => setTyping(false)} />}
    </>
  );
}
