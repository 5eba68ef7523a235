import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import EditMarkingRoute from '@/app/(app)/markings/[id]/edit';
import MarkingRoute from '@/app/(app)/markings/[id]/index';
import NewMarkingRoute from '@/app/(app)/markings/new';
import type { SearchMarking } from '@/lib/markings/types';

import type { TestServices } from '../../../../test/support/create-test-services';
import { createFormContent } from '../../../../test/support/form-values';
import { createScreenServices, renderRoutes } from '../../../../test/support/render-routes';

const routes = {
  'markings/new': NewMarkingRoute,
  'markings/[id]/index': MarkingRoute,
  'markings/[id]/edit': EditMarkingRoute,
};

const entryMarking: SearchMarking = {
  kind: 'search',
  teamIdLabel: 'NZL01',
  timeIn: '2020-01-10T13:35:00+03:00',
  hazards: '',
  complete: false,
  searchedArea: '',
};

let services: TestServices;

beforeEach(async () => {
  services = await createScreenServices();
  services.settings.update({ teamIdLabel: 'NZL01' });
});

function pressControl(role: 'button' | 'tab' | 'radio', name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
}

function listSavedFields() {
  return services.repositories.markings.list().map(({ fields }) => fields);
}

it('refuses a time out before the time in', () => {
  const fields = { ...entryMarking, timeOut: '2020-01-10T13:00:00+03:00' };
  const { id } = services.repositories.markings.save({ fields });
  renderRoutes(services, routes, `/markings/${id}/edit`);

  pressControl('button', 'Save marking');

  expect(screen.getAllByText(/^Time out is before time in/)[0]).toBeTruthy();
  expect(services.repositories.markings.get(id)?.state).toBe('local');
});

it('opens the next marking on the last kind, with no count carried over', () => {
  renderRoutes(services, routes, '/markings/new');
  pressControl('tab', 'Victim');
  pressControl('button', 'Increase: Confirmed live');
  pressControl('button', 'Save marking');

  act(() => router.push('/markings/new'));

  expect(screen.getAllByPlaceholderText('Not confirmed').map(({ props }) => props.value)).toEqual([
    '',
    '',
  ]);
});

it('saves one marking when Save is pressed twice', () => {
  renderRoutes(services, routes, '/markings/new');
  const saveButton = screen.getByRole('button', { name: 'Save marking' });

  act(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(listSavedFields()).toHaveLength(1);
});

it('completes on exit the marking that was painted on entry', () => {
  const { id } = services.repositories.markings.save({ fields: entryMarking });
  renderRoutes(services, routes, `/markings/${id}`);

  pressControl('button', 'Record exit');
  pressControl('button', 'Decrease: Live inside');
  pressControl('button', 'Save marking');

  expect(listSavedFields()).toMatchObject([
    { timeIn: entryMarking.timeIn, timeOut: expect.any(String), liveCount: 0, deadCount: null },
  ]);
});

it('refuses a clearance once a form with missing persons is chosen', () => {
  const form = createFormContent('structure-triage', { worksiteId: 'NZL01-0053', missingCount: 4 });
  services.repositories.forms.save({ ...form, state: 'draft' });
  renderRoutes(services, routes, '/markings/new');
  pressControl('tab', 'Cleared');
  pressControl('radio', /^C: nobody/);

  pressControl('button', /^Structure form/);
  fireEvent.press(screen.getByText('NZL01-0053'));
  pressControl('button', 'Save to form');

  expect(screen.getByText('This worksite cannot be marked as cleared')).toBeTruthy();
  expect(listSavedFields()).toEqual([]);
});
