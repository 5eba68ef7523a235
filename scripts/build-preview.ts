// Exports the app's browser preview, which the Playwright tests load, into dev/dist.
import { execSync } from 'node:child_process';

import { buildSync } from 'esbuild';

const BUNDLE_DIRECTORY = 'dev/dist/_expo/static/js/web';

execSync('expo export --platform web --no-minify --output-dir dist dev', { stdio: 'inherit' });

// A minified bundle loads faster in every test. Metro's Terser would take a third of the export.
buildSync({
  entryPoints: [`${BUNDLE_DIRECTORY}/*.js`],
  outdir: BUNDLE_DIRECTORY,
  allowOverwrite: true,
  minify: true,
  logLevel: 'error',
});
