import { writeFile } from 'node:fs/promises';
import { build, type BuildOptions } from 'esbuild';
import { dependencies } from '@/package.json';

const INSTALLED_ON_DEPLOY = ['firebase-admin', 'firebase-functions'] as const;

function getBuildOptions(entry: string, outputDirectory: string): BuildOptions {
  return {
    entryPoints: [entry],
    outfile: `${outputDirectory}/index.js`,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: [...INSTALLED_ON_DEPLOY],
    // Firebase looks for one export per function, and the entry exports them as one table.
    footer: { js: 'module.exports = module.exports.default;' },
    logLevel: 'error',
  };
}

/** A folder that Firebase can deploy or emulate. */
export async function bundleFunctions(entry: string, folder: string): Promise<void> {
  await build(getBuildOptions(entry, folder));
  const manifest = {
    name: 'drillwright-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: Object.fromEntries(INSTALLED_ON_DEPLOY.map((name) => [name, dependencies[name]])),
  };
  await writeFile(`${folder}/package.json`, JSON.stringify(manifest, null, 2));
}
