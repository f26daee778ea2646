import { mkdir, writeFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import { htmlEscape } from 'escape-goat';
import { LOGO } from '@/constants/logo';
import * as theme from '@/constants/theme';
import type { Environment } from '@/scripts/run';
import { appSettingsSchema } from '@/types/app-settings';
import { parseSettings } from '@/utils/validation';

const BROWSER_FONT_SIZE = 16;

const settingsSchema = appSettingsSchema.pick({ EXPO_PUBLIC_FUNCTIONS_URL: true }).partial();

function themeVariables(): string {
  const declare = <Value>(
    group: string,
    tokens: Record<string, Value>,
    write: (value: Value) => string,
  ): string[] => Object.entries(tokens).map(([name, value]) => `--${group}-${name}:${write(value)}`);
  const px = (size: number): string => `${size}px`;
  // In rem, so that text follows the size that the reader has set.
  const rem = (size: number): string => `${size / BROWSER_FONT_SIZE}rem`;
  const declarations = [
    declare('color', { ...theme.colors, ...theme.blockKindColors, ...theme.eventTypeColors }, String),
    declare('font', { ...theme.fontSize, input: theme.INPUT_FONT_SIZE }, rem),
    declare('space', theme.space, px),
    declare('radius', theme.radius, px),
    declare('shadow', theme.shadow, String),
    declare(
      'size',
      { touch: theme.TOUCH_TARGET, input: theme.INPUT_HEIGHT, column: theme.contentWidth.single },
      px,
    ),
  ];
  return `:root{${declarations.flat().join(';')}}`;
}

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${LOGO.viewBox}"><path d="${LOGO.path}" fill="none" stroke="${theme.colors.accent}" stroke-width="${LOGO.strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/></svg>`;

/** Every file is named here, so that all of them are asked for in one round trip. */
function pageHtml(fileNames: readonly string[], functionsUrl: string): string {
  const origin = functionsUrl && htmlEscape(new URL(functionsUrl).origin);
  const policy = `default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self'; connect-src ${origin || "'none'"}; base-uri 'none'; form-action 'none'`;
  const tagsFor = (pattern: RegExp, tag: (address: string) => string): string =>
    fileNames.flatMap((name) => (pattern.test(name) ? tag(`/s/${name}`) : [])).join('');
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="referrer" content="no-referrer">
<meta name="robots" content="noindex, nofollow">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark">
<meta name="theme-color" content="${theme.colors.page}">
<meta name="description" content="See when and where, and tell your coach who is coming.">
<title>Drillwright</title>
${origin && `<link rel="preconnect" href="${origin}" crossorigin>`}
${tagsFor(/^start-/, (address) => `<script type="module" src="${address}"></script>`)}
${tagsFor(/\.css$/, (address) => `<link rel="stylesheet" href="${address}">`)}
${tagsFor(/^(?!start-).*\.js$/, (address) => `<link rel="modulepreload" href="${address}">`)}
<link rel="icon" href="/s/logo.svg">
<noscript>This page needs JavaScript.</noscript>
<main></main>
`;
}

/** Writes the families' pages to `<site>/s/`, each file with a gzipped twin. */
export async function bundleViewer(site: string, settings: Environment): Promise<void> {
  const functionsUrl = parseSettings(settingsSchema, settings).EXPO_PUBLIC_FUNCTIONS_URL ?? '';
  const folder = `${site}/s`;
  const { outputFiles } = await build({
    entryPoints: { start: 'viewer/start.ts', styles: 'viewer/styles/index.css' },
    entryNames: '[name]-[hash]',
    outdir: folder,
    write: false,
    bundle: true,
    splitting: true,
    minify: true,
    format: 'esm',
    target: ['safari15.4', 'chrome108', 'firefox115'],
    define: { 'process.env.EXPO_PUBLIC_FUNCTIONS_URL': JSON.stringify(functionsUrl) },
    banner: { css: themeVariables() },
    logLevel: 'error',
  });
  const built = Object.fromEntries(outputFiles.map(({ path, text }) => [basename(path), text]));
  // The page comes last, so that it never names a file that isn't there yet.
  const files = { ...built, 'logo.svg': LOGO_SVG, 'index.html': pageHtml(Object.keys(built), functionsUrl) };

  await mkdir(folder, { recursive: true });
  for (const [name, text] of Object.entries(files)) {
    await writeFile(`${folder}/${name}`, text);
    await writeFile(`${folder}/${name}.gz`, gzipSync(text, { level: 9 }));
  }
}
