import { ensureEmulators, ensureSite } from '@/test/support/servers';

export default async function setUp() {
  const stops = await Promise.all([ensureEmulators(), ensureSite()]);
  return () => Promise.all(stops.map((stop) => stop()));
}
