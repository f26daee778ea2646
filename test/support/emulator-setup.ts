export { ensureEmulators as default } from '@/test/support/servers';
