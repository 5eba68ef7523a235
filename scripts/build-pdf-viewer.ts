/** Builds pdf-viewer/ and pdf.js into one self-contained page, which the app ships as an asset. */
import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

const projectDirectory = path.dirname(__dirname);
const sourceDirectory = path.join(projectDirectory, 'pdf-viewer');
const outputPath = path.join(projectDirectory, 'assets/pdf-viewer/index.html');
const pdfjsDirectory = path.dirname(require.resolve('pdfjs-dist/package.json'));

/** What pdf.js loads on demand: fonts that a PDF may omit, CJK encodings and scan decoders. */
const resourcePatterns = {
  standard_fonts: /\.(pfb|ttf)$|^LICENSE/,
  cmaps: /\.bcmap$|^LICENSE/,
  wasm: /^(jbig2|openjpeg)\.wasm$|^LICENSE.*(JBIG2|OPENJPEG)/,
};

function bundleScript(entryPath: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: ['safari16.4', 'chrome100'],
    // pdf.js reads `import.meta.url` only under Node.
    logOverride: { 'empty-import-meta': 'silent' },
  });
  // esbuild escapes `</script` but not `<!--`, which also changes how HTML parses a script.
  return outputFiles.map(({ text }) => text.replaceAll('<!--', '\\x3c!--')).join('');
}

function createDataBlock(id: string, text: string): string {
  return `<script type="text/plain" id="${id}">${text}</script>`;
}

function createResourceBlocks(): string[] {
  return Object.entries(resourcePatterns).flatMap(([directoryName, pattern]) => {
    const directory = path.join(pdfjsDirectory, directoryName);
    return readdirSync(directory)
      .filter((name) => pattern.test(name))
      .map((name) => createDataBlock(name, readFileSync(path.join(directory, name), 'base64')));
  });
}

/** Only `scripts` may run, and the page can reach neither the network nor a file. */
function createPolicyElement(scripts: string[]): string {
  const hashes = scripts.map(
    (script) => `'sha256-${createHash('sha256').update(script).digest('base64')}'`,
  );
  const policy = [
    "default-src 'none'",
    `script-src ${hashes.join(' ')} 'wasm-unsafe-eval'`,
    'worker-src blob:',
    "style-src 'unsafe-inline'",
    'font-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  return `<meta http-equiv="Content-Security-Policy" content="${policy}" />`;
}

const mainScript = bundleScript(path.join(sourceDirectory, 'main.ts'));
const workerScript = bundleScript(path.join(pdfjsDirectory, 'legacy/build/pdf.worker.mjs'));
const scriptElements = [
  ...createResourceBlocks(),
  createDataBlock('worker', workerScript),
  `<script>${mainScript}</script>`,
];
const page = readFileSync(path.join(sourceDirectory, 'index.html'), 'utf8')
  .replace('<!-- content-security-policy -->', createPolicyElement([mainScript, workerScript]))
  // With a function, `$&` and the like in the scripts are not replacement patterns.
  .replace('<!-- scripts -->', () => scriptElements.join('\n'));

mkdirSync(path.dirname(outputPath), { recursive: true });
writeFileSync(outputPath, page);
