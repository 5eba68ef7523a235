import { act, fireEvent, screen } from '@testing-library/react-native';

import WaypointRoute from '@/app/(app)/waypoints/[id]';
import EditWaypointRoute from '@/app/(app)/waypoints/[id]/edit';
import NewWaypointRoute from '@/app/(app)/waypoints/new';
import { createEmptyEntry } from '@/lib/waypoints/waypoint-entry';
import { findUnsavedEntry, storeUnsavedEntry } from '@/services/waypoints/unsaved-entries';
import { useToastStore } from '@/stores/toast-store';

import type { TestServices } from '../../../../test/support/create-test-services';
import { waypointInput } from '../../../../test/support/record-inputs';
import { createScreenServices, renderRoutes } from '../../../../test/support/render-routes';
import { WaypointListScreen } from '../waypoint-list-screen';

const longPressUrl = '/waypoints/new?lat=36.21&lon=36.17';
const unsavedEntry = { ...createEmptyEntry({ lat: 1, lon: 2 }), iconId: 'sar-fire', note: 'Smoke' };

let services: TestServices;

beforeEach(async () => {
  services = await createScreenServices();
  // The receiver never answers.
  services.adapters.location.watchFixes = async () => () => undefined;
});

async function openUrl(url: string) {
  const routes = {
    index: () => null,
    'waypoints/index': WaypointListScreen,
    'waypoints/new': NewWaypointRoute,
    'waypoints/[id]/index': WaypointRoute,
    'waypoints/[id]/edit': EditWaypointRoute,
  };
  renderRoutes(services, routes, url);
  await act(async () => undefined);
}

async function pressControl(role: 'button' | 'radio' | 'tab', name: string | RegExp) {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

function listWaypoints() {
  return services.repositories.waypoints.list();
}

describe('the waypoint editor', () => {
  it('asks for an icon instead of saving without one', async () => {
    await openUrl(longPressUrl);

    await pressControl('button', 'Save');

    expect(screen.getByText('Choose an icon.')).toBeOnTheScreen();
    expect(listWaypoints()).toEqual([]);
  });

  it('asks for a position instead of saving without a fix', async () => {
    await openUrl('/waypoints/new');
    await pressControl('radio', 'Victim confirmed');

    await pressControl('button', 'Save');

    expect(screen.getByText(/A waypoint needs a position/)).toBeOnTheScreen();
    expect(listWaypoints()).toEqual([]);
  });

  it('does not give a new waypoint the position of an unsaved entry', async () => {
    storeUnsavedEntry(services.repositories, 'earlier', unsavedEntry);
    await openUrl(longPressUrl);
    await pressControl('radio', 'Victim confirmed');

    await pressControl('button', 'Save');

    expect(listWaypoints()).toMatchObject([{ lat: 36.21, lon: 36.17, note: '' }]);
  });

  it('keeps the entry on screen when storage is full', async () => {
    await openUrl(longPressUrl);
    await pressControl('radio', 'Victim confirmed');
    services.device.setState({ isStorageFull: true });

    await pressControl('button', 'Save');

    expect(useToastStore.getState().toast?.tone).toBe('error');
    expect(screen.getByRole('radio', { name: 'Victim confirmed' })).toBeChecked();
  });

  it('removes an unsaved entry that the user discards', async () => {
    storeUnsavedEntry(services.repositories, 'earlier', unsavedEntry);
    await openUrl('/waypoints/earlier/edit');

    await pressControl('button', 'Discard what I entered');
    await pressControl('button', 'Discard');

    expect(findUnsavedEntry(services.repositories, 'earlier')).toBeNull();
  });

  it('keeps an icon id that this build does not know through an edit', async () => {
    const iconId = 'sar-from-a-newer-build';
    const { id } = services.repositories.waypoints.save({ ...waypointInput, iconId });
    await openUrl(`/waypoints/${id}/edit`);
    fireEvent.changeText(screen.getByLabelText('Note'), 'Still there');

    await pressControl('button', 'Save');

    expect(listWaypoints()).toMatchObject([{ iconId, note: 'Still there' }]);
  });
});

describe('the icon picker', () => {
  async function searchPicker(query: string) {
    await openUrl(longPressUrl);
    await pressControl('button', 'All icons');
    fireEvent.changeText(screen.getByLabelText('Search icons'), query);
  }

  it('shows the meaning of the selected icon', async () => {
    await searchPicker('LZ');

    await pressControl('radio', /^Helicopter landing site/);

    expect(screen.getByText('A cleared area where a helicopter can land.')).toBeOnTheScreen();
  });

  it('offers the Other icon when nothing matches', async () => {
    await searchPicker('zeppelin');

    await pressControl('button', 'Use the Other icon');
    await pressControl('button', 'Save');

    expect(listWaypoints()).toMatchObject([{ iconId: 'sar-other', name: 'Other' }]);
  });
});

describe('the waypoint list', () => {
  it('queues every waypoint that was only saved', async () => {
    services.repositories.waypoints.save(waypointInput);
    services.repositories.waypoints.save(waypointInput);
    await openUrl('/waypoints');

    await pressControl('button', 'Upload all');

    expect(listWaypoints().map((waypoint) => waypoint.state)).toEqual(['queued', 'queued']);
  });
});

describe('the waypoint detail screen', () => {
  it('marks a resolved waypoint active again', async () => {
    const { waypoints, annotations } = services.repositories;
    const { id } = waypoints.save(waypointInput);
    annotations.save({ targetRecordId: id, status: 'resolved' });
    await openUrl(`/waypoints/${id}`);

    await pressControl('button', 'Mark active again');

    expect(waypoints.getAnnotated(id)?.resolution).toBeNull();
  });

  it('explains a waypoint that no longer exists', async () => {
    await openUrl('/waypoints/deleted');

    expect(screen.getByText('Waypoint not found')).toBeOnTheScreen();
  });
});
