// Builds pdf-viewer/ and pdf.js into one HTML file, whose security policy allows no network access.
import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

import { buildSync } from 'esbuild';

const OUTPUT_PATH = 'assets/generated/pdfViewer.html';
const PDFJS_DIRECTORY = dirname(require.resolve('pdfjs-dist/package.json'));
// The oldest WebView that pdf.js runs in.
const BROWSER_TARGET = 'chrome125';

// Scans need the decoders, and Chinese, Japanese and Korean text can need the character maps.
const EMBEDDED_PATHS = [
  'wasm/jbig2.wasm',
  'wasm/openjpeg.wasm',
  'standard_fonts/FoxitDingbats.pfb',
  'standard_fonts/FoxitSymbol.pfb',
  ...readdirSync(join(PDFJS_DIRECTORY, 'cmaps'))
    .filter((name) => name.endsWith('.bcmap'))
    .map((name) => `cmaps/${name}`),
];

function bundleFile(entryPoint: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [entryPoint],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: BROWSER_TARGET,
    // The images are the icons of pdf.js's annotation editors, which the page does not enable.
    loader: { '.svg': 'empty', '.gif': 'empty' },
    // pdf.js reads `import.meta` only under Node.
    logOverride: { 'empty-import-meta': 'silent' },
  });
  return outputFiles.map((file) => file.text).join('');
}

function embedText(fileName: string, text: string): string {
  return `<script type="text/plain" id="${fileName}">${text}</script>`;
}

function embedBinaryFile(path: string): string {
  return embedText(basename(path), readFileSync(join(PDFJS_DIRECTORY, path), 'base64'));
}

function buildSecurityPolicy(script: string): string {
  const scriptHash = createHash('sha256').update(script).digest('base64');
  return [
    "default-src 'none'",
    `script-src 'sha256-${scriptHash}' 'wasm-unsafe-eval'`,
    "style-src 'unsafe-inline'",
    'worker-src blob:',
    'connect-src file: blob:',
    'img-src blob: data:',
    'font-src data:',
  ].join('; ');
}

const script = bundleFile('pdf-viewer/main.ts');
const html = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no">
<meta http-equiv="Content-Security-Policy" content="${buildSecurityPolicy(script)}">
<title>PDF</title>
<style>${bundleFile('pdf-viewer/styles.css')}</style>
<div id="container"><div class="pdfViewer"></div></div>
${embedText('worker.js', bundleFile(join(PDFJS_DIRECTORY, 'legacy/build/pdf.worker.mjs')))}
${EMBEDDED_PATHS.map(embedBinaryFile).join('\n')}
<script>${script}</script>
</html>
`;

mkdirSync(dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, html);
