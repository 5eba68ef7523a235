import { fireEvent, screen, within } from '@testing-library/react-native';

import FormsRoute from '@/app/(app)/(tabs)/forms';
import EditFormRoute from '@/app/(app)/forms/[id]/edit';
import FormRoute from '@/app/(app)/forms/[id]/index';
import NewFormRoute from '@/app/(app)/forms/new';

import { deviceStore } from '../../dev/device-state';
import type { TestServices } from './create-test-services';
import { renderRoutes } from './render-routes';

const formRoutes = {
  index: FormsRoute,
  'forms/new': NewFormRoute,
  'forms/[id]/index': FormRoute,
  'forms/[id]/edit': EditFormRoute,
};

/** Renders the form screens. The Forms list is at `/`. */
export function renderFormScreens(services: TestServices, initialUrl: string): void {
  // A fix would arrive after the test has ended.
  deviceStore.setState({ gpsMode: 'none' });
  renderRoutes(services, formRoutes, initialUrl);
}

export function pressByLabel(label: string | RegExp): void {
  fireEvent.press(screen.getByLabelText(label));
}

export function openSection(title: string): void {
  pressByLabel(new RegExp(`^${title}(,|$)`));
}

export function getField(path: string): ReturnType<typeof within> {
  return within(screen.getByTestId(`field-${path}`));
}
