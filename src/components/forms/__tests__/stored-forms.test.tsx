import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { FormInput } from '@/db/repositories/forms';
import { FORM_PAGE_SIZE } from '@/hooks/forms/use-form-list';
import { readWorksites } from '@/hooks/use-worksites';

import type { TestServices } from '../../../../test/support/create-test-services';
import { createFormContent } from '../../../../test/support/form-values';
import {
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

function storeTriage(changes: Partial<FormInput> = {}) {
  const content = createFormContent('structure-triage');
  services.repositories.forms.save({ ...content, id: 'form', state: 'complete', ...changes });
}

describe('the list', () => {
  function renderTwoForms() {
    storeTriage();
    const extrication = createFormContent('victim-extrication', { worksiteId: 'B-2' });
    services.repositories.forms.save({ ...extrication, state: 'draft' });
    renderFormScreens(services, '/');
  }

  const listTitles = () => screen.queryAllByText(/^(NZL01|B-2)/).map(({ props }) => props.children);

  it('shows one stage with its count', () => {
    renderTwoForms();

    fireEvent.press(screen.getByText('Drafts 1'));

    expect(listTitles()).toEqual(['B-2 · Victim\u00A01']);
  });

  it('filters by type', () => {
    renderTwoForms();

    pressByLabel('Filter forms');
    pressByLabel('Structure Triage');

    expect(listTitles()).toEqual(['NZL01-0056']);
  });

  it('reads the next page at the end of the first', () => {
    for (let index = 0; index <= FORM_PAGE_SIZE; index += 1) storeTriage({ id: `form-${index}` });
    renderFormScreens(services, '/');
    const getListProps = () => screen.UNSAFE_getByType(FlashList).props;
    expect(getListProps().data).toHaveLength(FORM_PAGE_SIZE);

    act(() => getListProps().onEndReached());

    expect(getListProps().data).toHaveLength(FORM_PAGE_SIZE + 1);
  });

  it('says when a search finds nothing', () => {
    renderTwoForms();

    fireEvent.changeText(screen.getByLabelText('Search worksite or address'), 'harbour');

    expect(screen.getByText('No forms match')).toBeOnTheScreen();
  });
});

describe('the read view', () => {
  it('shows a blank count of people as unknown', () => {
    storeTriage();

    renderFormScreens(services, '/forms/form');

    expect(screen.getByTestId('answer-deceasedCount')).toHaveTextContent(/Unknown$/);
  });

  it('opens a draft of a template version that this build lacks', () => {
    storeTriage({ state: 'draft', templateVersion: 99, values: { craneCount: 2 } });

    renderFormScreens(services, '/forms/form/edit');

    expect(screen.getByText(/another version of the app/)).toBeOnTheScreen();
    expect(screen.getByTestId('answer-craneCount')).toHaveTextContent('Crane count2');
  });

  it('says who marked the form as a duplicate', () => {
    storeTriage();
    services.repositories.annotations.save({ targetRecordId: 'form', status: 'duplicate' });

    renderFormScreens(services, '/forms/form');

    expect(screen.getByText(/^Marked by Aroha Ngata/)).toBeOnTheScreen();
  });

  it('deletes nothing until the user confirms', () => {
    storeTriage();
    renderFormScreens(services, '/forms/form');

    pressByLabel('Delete form');
    pressByLabel('Cancel');

    expect(services.repositories.forms.get('form')).not.toBeNull();
  });

  it('shows the rows of a long form in steps', () => {
    const worksites = Array.from({ length: 21 }, (_, index) => ({ worksiteId: `B-${index + 1}` }));
    storeTriage(createFormContent('sector-assessment', { worksites }));
    renderFormScreens(services, '/forms/form');
    expect(screen.queryByText('B-21')).toBeNull();

    pressByLabel('Show more rows');

    expect(screen.getByText('B-21')).toBeOnTheScreen();
  });

  it('says that a form is gone', () => {
    renderFormScreens(services, '/forms/deleted');

    expect(screen.getByText('Form not found')).toBeOnTheScreen();
  });
});

it('keeps a form in its worksite, with its old count, during a correction', () => {
  storeTriage();
  renderFormScreens(services, '/forms/form/edit');

  openSection('Victims');
  fireEvent.changeText(screen.getByLabelText('Confirmed live victims'), '');
  pressByLabel('Finish later');

  expect(services.repositories.forms.get('form')?.correction).not.toBeNull();
  expect(readWorksites(services.repositories)).toMatchObject([{ live: { value: 2 } }]);
});

it('shows the newer answers after the draft was edited on a screen above the editor', () => {
  storeTriage({ state: 'draft' });
  renderFormScreens(services, '/forms/form/edit');
  act(() => router.push('/forms/form/edit'));
  fireEvent.changeText(screen.getByLabelText('Sector'), 'B');

  pressByLabel('Save draft');

  expect(screen.getByLabelText('Sector')).toHaveDisplayValue('B');
});

it("returns from a completed draft to the other form's screen that was under it", () => {
  storeTriage({
    ...createFormContent('structure-triage', { address: 'Earlier building' }),
    id: 'earlier',
  });
  storeTriage({ state: 'draft' });
  renderFormScreens(services, '/forms/earlier');
  act(() => router.navigate('/forms/form/edit'));

  pressByLabel('Mark complete');
  pressByLabel('Back');

  expect(screen.getByText('Earlier building')).toBeOnTheScreen();
});
