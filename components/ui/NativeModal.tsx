import type { ReactNode } from 'react';
import { Modal } from 'react-native';

export interface ModalLayerProps {
  label: string;
  /** Escape, or Android's back button. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** A transparent, edge-to-edge `Modal` with no animation. */
export function NativeModal({
  label,
  onRequestClose,
  isAriaHidden,
  children,
}: ModalLayerProps & { isAriaHidden?: boolean }): ReactNode {
  return (
    <Modal
      aria-label={label}
      aria-hidden={isAriaHidden}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
