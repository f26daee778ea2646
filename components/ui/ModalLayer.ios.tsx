import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { type ModalLayerProps, NativeModal } from '@/components/ui/NativeModal';

/** Two frames. UIKit completes an unanimated dismissal asynchronously, and an unmounted `Modal` emits no event. */
const PRESENTATION_DELAY_MS = 34;

const IsNestedContext = createContext(false);

/** Keeps unhandled touches from bubbling to the parent sheet, as `Modal` does. */
const claimResponder = (): boolean => true;

/**
 * Only the outermost layer is a `Modal`. If a `Modal` unmounts while it presents another, UIKit dismisses just
 * the inner one and the empty outer one blocks every touch.
 *
 * A nested layer is drawn above all view controllers, so it must not open a date picker or a system dialog.
 */
export function ModalLayer({ children, ...modalProps }: ModalLayerProps): ReactNode {
  const isNested = use(IsNestedContext);
  const [isPresented, setIsPresented] = useState(false);

  useEffect(() => {
    // A KeyboardAvoidingView ignores a keyboard that opened before it mounted.
    Keyboard.dismiss();
    const timer = setTimeout(() => setIsPresented(true), PRESENTATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isPresented) return null;
  if (isNested) {
    return (
      <FullWindowOverlay>
        <View collapsable={false} onStartShouldSetResponder={claimResponder} style={StyleSheet.absoluteFill}>
          {children}
        </View>
      </FullWindowOverlay>
    );
  }
  return (
    <NativeModal {...modalProps}>
      <IsNestedContext value>{children}</IsNestedContext>
    </NativeModal>
  );
}
