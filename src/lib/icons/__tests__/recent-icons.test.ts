import { addRecentIcon, listQuickIconIds } from '../recent-icons';

describe('addRecentIcon', () => {
  it('moves an icon that is used again to the front', () => {
    expect(addRecentIcon(['sar-fire', 'sar-fuel'], 'sar-fuel')).toEqual(['sar-fuel', 'sar-fire']);
  });
});

describe('listQuickIconIds', () => {
  it('offers eight icons on first use', () => {
    expect(listQuickIconIds([], 8)).toHaveLength(8);
  });

  it('keeps the first four in position whatever was used last', () => {
    const quickIconIds = listQuickIconIds(['sar-route-blocked', 'ocha-flood'], 8);

    expect(quickIconIds.slice(0, 4)).toEqual(listQuickIconIds([], 8).slice(0, 4));
  });

  it('puts a recent icon ahead of the common ones', () => {
    expect(listQuickIconIds(['ocha-flood'], 8)[4]).toBe('ocha-flood');
  });

  it('skips a recent id that this build does not know', () => {
    expect(listQuickIconIds(['sar-from-a-newer-build'], 8)).toEqual(listQuickIconIds([], 8));
  });
});
