import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { FullScreenModal } from '@/components/photos/full-screen-modal';
import { Sheet } from '@/components/ui/sheet';

import { createScreenServices, renderRoutes } from '../../../../test/support/render-routes';
import { IncidentFrame } from '../incident-frame';

jest.mock('@/hooks/auth/use-incident-label', () => ({ useIncidentLabel: () => 'EXERCISE' }));

const windowInsets = { top: 59, bottom: 34, left: 0, right: 0 };

async function renderUnderLabel(content: ReactElement) {
  const Route = () => (
    <SafeAreaInsetsContext value={windowInsets}>
      <IncidentFrame>{content}</IncidentFrame>
    </SafeAreaInsetsContext>
  );
  renderRoutes(await createScreenServices(), { index: Route }, '/');
}

it('keeps a full-height sheet below the status bar', async () => {
  await renderUnderLabel(
    <Sheet isOpen isFullHeight title="Icons" onClose={jest.fn()}>
      {null}
    </Sheet>,
  );

  expect(screen.UNSAFE_getByType(BottomSheetModal).props.topInset).toBeGreaterThan(
    windowInsets.top,
  );
});

it("keeps the camera's buttons below the status bar", async () => {
  await renderUnderLabel(
    <FullScreenModal title="Camera" subtitle="" footer={null} onClose={jest.fn()}>
      {null}
    </FullScreenModal>,
  );

  expect(screen.getByTestId('full-screen-modal')).toHaveStyle({ paddingTop: windowInsets.top });
});
