/** A phone lets an app sound and vibrate at any time. */
export const maySignal = (): boolean => true;
