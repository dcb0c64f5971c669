import { useContext, useState, type ReactElement } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { Concealable, ConcealmentContext } from './Concealable';
import type { ModalLayerProps } from './modalLayerProps';

/**
 * Renders `children` above the whole app and confines accessibility focus to
 * them. On iOS, Modal presents a view controller, which UIKit refuses while
 * another is presented or dismissing, as when a menu action opens a
 * confirmation. Window overlays stack without that restriction.
 */
export function ModalLayer({
  onRequestClose,
  children,
}: ModalLayerProps): ReactElement | null {
  // Layers stack in mounting order, so one that opens during concealment waits until it ends.
  const isConcealed = useContext(ConcealmentContext);
  const [isDeferred, setIsDeferred] = useState(isConcealed);
  if (isDeferred && !isConcealed) setIsDeferred(false);
  if (isDeferred) return null;

  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        <Concealable>{children}</Concealable>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}>
      <Concealable>{children}</Concealable>
    </Modal>
  );
}
