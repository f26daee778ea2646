import { generateSW } from 'workbox-build';
import { bundleViewer } from '@/scripts/bundle-viewer';
import { type Environment, runExpo } from '@/scripts/run';
import { VIEWER_PATHS } from '@/scripts/web-server';

export async function writeServiceWorker(site: string): Promise<void> {
  await generateSW({
    globDirectory: site,
    globPatterns: ['**/*.{html,js,css,ttf,png,svg,wav,webmanifest}'],
    // Paper bundles this 1.3 MB font, which no screen uses. The default, node_modules, would skip our icon font too.
    globIgnores: ['**/MaterialCommunityIcons.*.ttf'],
    swDest: `${site}/service-worker.js`,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [VIEWER_PATHS],
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
}

/** The app, its service worker and the viewer, as one folder of static files. */
export async function buildWeb(site: string, settings: Environment, expoFlags: string[] = []): Promise<void> {
  await runExpo(['export', '--platform', 'web', '--output-dir', site, ...expoFlags], settings);
  await writeServiceWorker(site);
  await bundleViewer(site, settings);
}
