import { useState, type ReactElement } from 'react';
import { Modal } from 'react-native';
import type { ModalLayerProps } from './modalLayerProps';

/**
 * Modal records the focused element on mount and restores it on unmount.
 * `children` mount afterwards, so an `autoFocus` input is not the one recorded.
 */
export function ModalLayer({
  label,
  descriptionId,
  onRequestClose,
  children,
}: ModalLayerProps): ReactElement {
  const [isShown, setIsShown] = useState(false);
  return (
    <Modal
      transparent
      aria-label={label}
      aria-describedby={descriptionId}
      onShow={() => setIsShown(true)}
      onRequestClose={onRequestClose}>
      {isShown && children}
    </Modal>
  );
}
