import { execSync } from 'node:child_process';

/** Builds the manager, and the app's browser preview unless METRO_URL names a running bundler. */
export default function buildClients() {
  execSync('npm run --silent build:manager', { stdio: 'inherit' });
  if (!process.env.METRO_URL) execSync('npm run --silent build:preview', { stdio: 'pipe' });
}
