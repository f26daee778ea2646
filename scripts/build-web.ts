import { generateSW } from 'workbox-build';
import { bundleViewer } from '@/scripts/bundle-viewer';
import { type Environment, runExpo } from '@/scripts/run';
import { VIEWER_PATHS } from '@/scripts/web-server';

export async function writeServiceWorker(site: string): Promise<void> {
  await generateSW({
    globDirectory: site,
    globPatterns: ['**/*.{html,js,css,ttf,png,svg,wav,webmanifest}'],
    // Expo keeps a package's assets under the package's own path, which Workbox would skip.
    globIgnores: [],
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
