import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface ModalLayerProps {
  label: string;
  /** Called for Android's back button and the Escape key. */
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * Renders `children` above the whole app and confines accessibility focus to
 * them. On iOS, Modal presents a view controller, which UIKit refuses while
 * another is presented or dismissing, as when a menu action opens a
 * confirmation. Window overlays stack without that restriction.
 */
export function ModalLayer({
  label,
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
      aria-label={label}
      onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}
