import type { Environment } from '@/scripts/run';

export async function bundleViewer(_site: string, _settings: Environment): Promise<void> {}
