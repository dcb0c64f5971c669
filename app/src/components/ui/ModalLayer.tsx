import type { ReactElement } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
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
}: ModalLayerProps): ReactElement {
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        {children}
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}
