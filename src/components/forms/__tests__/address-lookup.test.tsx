import { act, fireEvent, screen } from '@testing-library/react-native';

import type { NearbyAddress } from '@/api/generated/schema';

import { createFakeFeatureAdapters } from '../../../../dev/adapters/feature-adapters';
import { createFakeDeployment, type Interceptor } from '../../../../test/support/fake-deployment';
import { createFormContent } from '../../../../test/support/form-values';
import { pressByLabel, renderFormScreens } from '../../../../test/support/render-form-screens';
import { answerWithError } from '../../../../test/support/request-faults';

const ADDRESS_LABEL = 'Address or local name';
const LOOKUP_LABEL = 'Look up address';

function answerWithAddress(label: string | null): Interceptor {
  const address: NearbyAddress | null = label ? { label, lat: 36, lon: 36, distanceM: 18 } : null;
  return () => Response.json({ address });
}

async function settleRequests() {
  await act(() => jest.advanceTimersByTimeAsync(100));
}

async function openEditor({ hasAddresses = true, lookup = answerWithAddress('12 Main St') } = {}) {
  jest.useRealTimers();
  const deployment = createFakeDeployment();
  deployment.intercept(/\/config$/, () => Response.json({ hasAddresses }));
  deployment.intercept(/\/addresses\/nearest$/, lookup);
  const phone = await deployment.addPhone({ adapters: createFakeFeatureAdapters() });
  const content = createFormContent('structure-triage');
  phone.repositories.forms.save({ ...content, id: 'draft', state: 'draft' });
  renderFormScreens(phone, '/forms/draft/edit');
  await settleRequests();
  return phone;
}

it('is hidden when the server has no addresses', async () => {
  await openEditor({ hasAddresses: false });

  expect(screen.queryByLabelText(LOOKUP_LABEL)).toBeNull();
});

it('is hidden once the phone is offline', async () => {
  const phone = await openEditor();
  expect(screen.getByLabelText(LOOKUP_LABEL)).toBeOnTheScreen();

  act(() => phone.device.setState({ isAirplaneMode: true }));
  await settleRequests();

  expect(screen.queryByLabelText(LOOKUP_LABEL)).toBeNull();
});

it('only offers its result when an address was typed during the request', async () => {
  await openEditor();

  pressByLabel(LOOKUP_LABEL);
  fireEvent.changeText(screen.getByLabelText(ADDRESS_LABEL), 'Old market');
  await settleRequests();

  expect(screen.getByLabelText(ADDRESS_LABEL)).toHaveDisplayValue('Old market');
  expect(screen.getByText('12 Main St')).toBeOnTheScreen();
});

it.each([
  ['nothing is near', answerWithAddress(null), /^No address is known near/],
  ['the request fails', answerWithError(500), /^The lookup did not work/],
])('says so when %s', async (_scenario, lookup, message) => {
  await openEditor({ lookup });

  pressByLabel(LOOKUP_LABEL);
  await settleRequests();

  expect(screen.getByText(message)).toBeOnTheScreen();
});
