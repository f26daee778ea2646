// Android and browsers can open and close any number of modals in one commit. iOS can't: see ModalLayer.ios.tsx.
export { NativeModal as ModalLayer } from '@/components/ui/NativeModal';
