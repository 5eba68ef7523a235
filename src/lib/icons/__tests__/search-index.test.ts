import { icons } from '../catalog';
import { advanceSearchIndex, getSearchIndex } from '../search-index';

describe('the icon search index', () => {
  it('is incomplete after one step', () => {
    expect(advanceSearchIndex('es')).toBe(false);
  });

  it('holds each icon once when a search interrupts the steps', () => {
    advanceSearchIndex('fr');

    expect(getSearchIndex('fr').miniSearch.documentCount).toBe(icons.length);
  });
});
