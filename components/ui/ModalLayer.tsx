import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { type ModalLayerProps, NativeModal } from '@/components/ui/NativeModal';

const SetParentCoveredContext = createContext<((isCovered: boolean) => void) | null>(null);

/** Android and browsers nest one `Modal` per layer. iOS can't: see ModalLayer.ios.tsx. */
export function ModalLayer({ children, ...modalProps }: ModalLayerProps): ReactNode {
  const [isCovered, setIsCovered] = useState(false);
  const setParentCovered = use(SetParentCoveredContext);

  useEffect(() => {
    setParentCovered?.(true);
    return () => setParentCovered?.(false);
  }, [setParentCovered]);

  return (
    // react-native-web removes a covered modal's dialog role but leaves it exposed to screen readers.
    <NativeModal {...modalProps} isAriaHidden={isCovered && Platform.OS === 'web'}>
      <SetParentCoveredContext value={setIsCovered}>{children}</SetParentCoveredContext>
    </NativeModal>
  );
}
