import { test } from '../support/manager-fixtures';
import { openRoute, pressButton } from '../support/phone-steps';
import { captureScreen } from '../support/screenshots';

const routes = {
  home: '/',
  forms: '/forms',
  map: '/map',
  worksites: '/worksites',
  'new-waypoint': '/waypoints/new',
  settings: '/settings',
};

test('main screens in Spanish', async ({ openPhone, sampleTeam }) => {
  const phone = await openPhone({ account: sampleTeam.member });
  for (const [name, path] of Object.entries(routes)) {
    await openRoute(phone, path);
    await captureScreen(phone, `spanish/${name}`, 'es');
  }
  await openRoute(phone, '/forms/new');
  await pressButton(phone, /^Structure Triage/);
  await captureScreen(phone, 'spanish/form-editor', 'es');
});
