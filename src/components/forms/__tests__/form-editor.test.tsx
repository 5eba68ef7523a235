import { act, fireEvent, screen } from '@testing-library/react-native';

import * as textModule from '@/components/ui/text';
import type { FormContent, FormValues } from '@/lib/forms/template';
import { AUTOSAVE_DELAY_MS } from '@/services/forms/autosave';
import { useToastStore } from '@/stores/toast-store';

import type { TestServices } from '../../../../test/support/create-test-services';
import { createFormContent } from '../../../../test/support/form-values';
import {
  getField,
  openSection,
  pressByLabel,
  renderFormScreens,
} from '../../../../test/support/render-form-screens';
import { createScreenServices } from '../../../../test/support/render-routes';

let services: TestServices;

beforeEach(async () => {
  jest.useRealTimers();
  services = await createScreenServices();
});

function openDraft(content: FormContent, sectionTitle?: string) {
  services.repositories.forms.save({ ...content, id: 'draft', state: 'draft' });
  renderFormScreens(services, '/forms/draft/edit');
  if (sectionTitle) openSection(sectionTitle);
}

function openTriage(changes: FormValues, sectionTitle?: string) {
  openDraft(createFormContent('structure-triage', changes), sectionTitle);
}

function typeInto(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

function readSavedDraft() {
  act(() => jest.advanceTimersByTime(AUTOSAVE_DELAY_MS));
  return services.repositories.forms.get('draft');
}

describe('a keystroke', () => {
  /** Every control and label draws a `Text`, so this lists all that was rendered again. */
  function listRenderedTexts(typeText: () => void) {
    const textSpy = jest.spyOn(textModule, 'Text');
    typeText();
    readSavedDraft();
    const texts = textSpy.mock.calls.flatMap(([{ children }]) => children);
    textSpy.mockRestore();
    return new Set(texts.filter((text) => typeof text === 'string'));
  }

  it('renders only its own field, also when the autosave runs', () => {
    openTriage({ collapseNotes: 'V' }, 'Building');

    const texts = listRenderedTexts(() => typeInto('Damage and voids', 'Vo'));

    expect(texts).toEqual(new Set(['Damage and voids', 'F13']));
  });

  it('in a count renders the triage category, and no other count', () => {
    openTriage({}, 'Victims');

    const texts = listRenderedTexts(() => typeInto('Deceased', '1'));

    expect(texts).toContain('Triage category');
    expect(texts).not.toContain('Reported missing');
  });
});

describe('a number field', () => {
  it.each([
    ['2,5', 2.5],
    ['٣٫٥', 3.5],
  ])('stores %s as %d and leaves it as typed', (text, expected) => {
    openTriage({}, 'Building');

    typeInto('Footprint length', text);

    expect(readSavedDraft()?.values.footprintLengthM).toBe(expected);
    expect(screen.getByLabelText('Footprint length')).toHaveDisplayValue(text);
  });

  it('shows an error for 1,2,3', () => {
    openTriage({}, 'Building');

    typeInto('Footprint length', '1,2,3');

    expect(getField('footprintLengthM').getByText(/^Enter a number such as/)).toBeOnTheScreen();
  });

  it('is unknown, never 0, once it is cleared', () => {
    openTriage({ missingCount: 5 }, 'Victims');

    typeInto('Reported missing', '');

    expect(screen.getByLabelText('Reported missing')).toHaveDisplayValue('');
    expect(readSavedDraft()?.values).not.toHaveProperty('missingCount');
  });

  it('goes from unknown to 0 with one press', () => {
    openTriage({}, 'Victims');

    pressByLabel('Decrease: Deceased');

    expect(readSavedDraft()?.values.deceasedCount).toBe(0);
  });
});

it('says why the category changed', () => {
  openTriage({}, 'Victims');

  fireEvent.press(getField('isRescueUnder12Hours').getByText('No'));

  expect(screen.getByText('Category B')).toBeOnTheScreen();
  expect(screen.getByText('Live victims, rescue takes 12 hours or more')).toBeOnTheScreen();
});

it('warns about a time in the future', () => {
  openTriage({ assessedAt: '2099-01-01T12:00:00+03:00' }, 'Team');

  expect(getField('assessedAt').getByText(/^This time is in the future/)).toBeOnTheScreen();
});

it('warns about a victim number that the worksite already has', () => {
  const extrication = createFormContent('victim-extrication');
  services.repositories.forms.save({ ...extrication, state: 'complete' });

  openDraft(extrication, 'Victim');

  expect(screen.getByText(/^Another form already has victim 1/)).toBeOnTheScreen();
});

describe('category D while missing is unknown', () => {
  function requestCompletion() {
    openTriage({ confirmedLiveCount: 0, missingCount: undefined, triageCategory: 'D' });
    pressByLabel('Mark complete');
  }

  it('stays a draft when the user checks again', () => {
    requestCompletion();

    pressByLabel('Check again');

    expect(readSavedDraft()?.state).toBe('draft');
  });

  it('is completed once the user confirms it', () => {
    requestCompletion();

    pressByLabel('Keep category');

    expect(readSavedDraft()?.state).toBe('complete');
  });
});

describe('the worksite', () => {
  function openReportAtKnownWorksite(changes: FormValues) {
    const triage = createFormContent('structure-triage', { address: 'Old market' });
    services.repositories.forms.save({ ...triage, state: 'complete' });
    openDraft(createFormContent('worksite-report', changes));
  }

  it('gives a warning when it is over 100 m from the position', () => {
    openReportAtKnownWorksite({ position: { lat: 36.2045, lon: 36.1606 } });

    expect(screen.getByText(/^This position is 222 m from worksite NZL01-0056/)).toBeOnTheScreen();
  });

  it('shows its last count under the count of a report', () => {
    openReportAtKnownWorksite({});

    openSection('Situation');

    expect(getField('liveContactCount').getByText(/^Last reported: 2 /)).toBeOnTheScreen();
  });

  it('fills its answers when it is chosen', () => {
    openReportAtKnownWorksite({ worksiteId: undefined, position: undefined });

    pressByLabel('Choose a worksite');
    fireEvent.press(screen.getByText('NZL01-0056'));

    expect(readSavedDraft()?.values).toMatchObject({
      worksiteId: 'NZL01-0056',
      position: { lat: 36.2025, lon: 36.1606 },
      address: 'Old market',
      reportNumber: 1,
    });
  });

  it('gets its ID from the range that the user enters', async () => {
    openTriage({ worksiteId: undefined });

    fireEvent.press(screen.getByText('Set Team ID and numbers'));
    typeInto('Team ID', 'AUS01');
    typeInto('First number', '51');
    typeInto('Last number', '100');
    pressByLabel('Save');

    expect(await screen.findByDisplayValue('AUS01-0051')).toBeOnTheScreen();
  });
});

describe('repeating rows', () => {
  const worksites = [{ worksiteId: 'B-1', access: 'On foot' }, { worksiteId: 'B-2' }];

  function removeFirstRow() {
    openDraft(createFormContent('sector-assessment', { worksites }), 'Worksites');
    fireEvent.press(screen.getByText('B-1'));
    pressByLabel('Remove Worksite 1');
  }

  it('pass no answer of a removed row to the others', () => {
    removeFirstRow();

    fireEvent.press(screen.getByText('B-2'));
    pressByLabel('Add a row');

    expect(readSavedDraft()?.values.worksites).toEqual([{ worksiteId: 'B-2' }, {}]);
  });

  it('get a removed row back with Undo', () => {
    removeFirstRow();

    act(() => useToastStore.getState().toast?.action?.onPress());

    expect(readSavedDraft()?.values.worksites).toEqual(worksites);
  });

  it('take a row from a triage', () => {
    services.repositories.forms.save({
      ...createFormContent('structure-triage'),
      state: 'complete',
    });
    openDraft(createFormContent('sector-assessment'), 'Worksites');

    pressByLabel('Take from a triage');
    fireEvent.press(screen.getByText('NZL01-0056'));

    expect(readSavedDraft()?.values.worksites).toMatchObject([
      { worksiteId: 'NZL01-0056', possibleVictims: 'confirmedAlive', triageCategory: 'A' },
    ]);
  });
});

it('stores the last keystroke when the user leaves at once', () => {
  openTriage({});

  typeInto('Sector', 'B');
  pressByLabel('Back');

  expect(services.repositories.forms.get('draft')?.values.sector).toBe('B');
});

it('asks before leaving answers that could not be stored', () => {
  openTriage({});
  services.device.setState({ isStorageFull: true });
  typeInto('Sector', 'B');
  readSavedDraft();

  pressByLabel('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});
