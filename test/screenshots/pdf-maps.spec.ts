import { expect } from '../support/fixtures';
import { downloadPdfMap, sectorMapPath, test, waitForSharpPage } from '../support/pdf-map-steps';
import {
  getVisibleText,
  openRoute,
  openTab,
  pressButton,
  restartApp,
  setDeviceState,
} from '../support/phone-steps';
import { captureScreen } from '../support/screenshots';

test('PDF maps', async ({ phone, pdfServer }) => {
  await openRoute(phone, '/pdf-maps');
  await captureScreen(phone, 'pdf-maps/list-empty');
  await pressButton(phone, 'Load PDF map');
  await captureScreen(phone, 'pdf-maps/load');
  await downloadPdfMap(phone, `${pdfServer.url}/stalled.pdf`);
  await captureScreen(phone, 'pdf-maps/downloading');
  await pressButton(phone, 'Cancel download');
  await downloadPdfMap(phone, `${pdfServer.url}/web-page.pdf`);
  await captureScreen(phone, 'pdf-maps/not-a-pdf');
  await setDeviceState(phone, { isAirplaneMode: true });
  await downloadPdfMap(phone, pdfServer.url + sectorMapPath);
  await expect(getVisibleText(phone, 'This phone is offline')).toBeVisible();
  await captureScreen(phone, 'pdf-maps/offline');
  await setDeviceState(phone, { isAirplaneMode: false });

  for (const name of ['encrypted', 'damaged']) {
    await downloadPdfMap(phone, `${pdfServer.url}/${name}.pdf`);
    await expect(getVisibleText(phone, /^This PDF/)).toBeVisible();
    await captureScreen(phone, `pdf-maps/${name}`);
    await pressButton(phone, 'Close');
    await pressButton(phone, 'Load PDF map');
  }

  await downloadPdfMap(phone, pdfServer.url + sectorMapPath);
  await waitForSharpPage(phone);
  await captureScreen(phone, 'pdf-maps/viewer');
  for (let pressCount = 0; pressCount < 3; pressCount += 1) await pressButton(phone, 'Zoom in');
  await captureScreen(phone, 'pdf-maps/viewer-zoomed');
  await pressButton(phone, 'Back');
  await captureScreen(phone, 'pdf-maps/list');

  await restartApp(phone);
  await openTab(phone, 'Map');
  await pressButton(phone, /PDF map/);
  await captureScreen(phone, 'pdf-maps/sheet-on-map');
});

test('a viewer page that never answers', async ({ phone, pdfServer }) => {
  await phone.route('**/pdf-viewer/**', (route) => route.fulfill({ contentType: 'text/html' }));
  await phone.clock.install();
  await openRoute(phone, '/pdf-maps');
  await pressButton(phone, 'Load PDF map');
  await downloadPdfMap(phone, pdfServer.url + sectorMapPath);
  await expect(getVisibleText(phone, 'Opening the map')).toBeVisible();
  await captureScreen(phone, 'pdf-maps/opening');

  await phone.clock.fastForward('01:00');

  await expect(getVisibleText(phone, 'The map could not be shown')).toBeVisible();
  await captureScreen(phone, 'pdf-maps/viewer-failed');
});
