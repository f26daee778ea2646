import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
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

const getCspHash = (source: string): string =>
  `'sha256-${createHash('sha256').update(source).digest('base64')}'`;

/** The script and styles are inline, which saves a round trip. esbuild escapes closing tags in both. */
function renderPage(script: string, styles: string, functionsUrl: string): string {
  const origin = functionsUrl && htmlEscape(new URL(functionsUrl).origin);
  const policy = [
    "default-src 'none'",
    `script-src ${getCspHash(script)}`,
    `style-src ${getCspHash(styles)}`,
    "img-src 'self'",
    `connect-src ${origin || "'none'"}`,
    "base-uri 'none'",
    "form-action 'none'",
  ];
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy.join('; ')}">
<meta name="referrer" content="no-referrer">
<meta name="robots" content="noindex, nofollow">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark">
<meta name="theme-color" content="${theme.colors.page}">
<meta name="description" content="See when and where, and tell your coach who is coming.">
<title>Drillwright</title>
${origin && `<link rel="preconnect" href="${origin}" crossorigin>`}
<link rel="icon" href="/s/logo.svg">
<style>${styles}</style>
<noscript>This page needs JavaScript.</noscript>
<main></main>
<script>${script}</script>
`;
}

async function bundleToText(entryPoint: string, functionsUrl: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPoint],
    write: false,
    bundle: true,
    minify: true,
    target: ['safari15.4', 'chrome108', 'firefox115'],
    define: { 'process.env.EXPO_PUBLIC_FUNCTIONS_URL': JSON.stringify(functionsUrl) },
    banner: { css: themeVariables() },
    logLevel: 'error',
  });
  return outputFiles[0]!.text;
}

/** Writes the viewer to `<siteDirectory>/s/`, with a precompressed copy of its page. */
export async function bundleViewer(siteDirectory: string, settings: Environment): Promise<void> {
  const functionsUrl = parseSettings(settingsSchema, settings).EXPO_PUBLIC_FUNCTIONS_URL ?? '';
  const script = await bundleToText('viewer/start.ts', functionsUrl);
  const styles = await bundleToText('viewer/styles/index.css', functionsUrl);
  const html = renderPage(script, styles, functionsUrl);

  const outputDirectory = `${siteDirectory}/s`;
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(`${outputDirectory}/logo.svg`, LOGO_SVG);
  await writeFile(`${outputDirectory}/index.html`, html);
  await writeFile(`${outputDirectory}/index.html.gz`, gzipSync(html, { level: 9 }));
}
