import { createTriage } from '../../../../test/support/worksite-forms';
import { buildWorksites } from '../build-worksites';
import { searchWorksites } from '../search-worksites';

const worksites = buildWorksites([
  createTriage({ worksiteId: 'NZL01-0056', address: '14 Atatürk Caddesi' }),
  createTriage({ worksiteId: 'C-6', address: 'School' }),
]);

it.each(['0056', 'caddesi ataturk', 'a–nzl01–0056'])('finds one worksite by %j', (query) => {
  expect(searchWorksites(worksites, query).map(({ key }) => key)).toEqual(['nzl01-0056']);
});

it('keeps every worksite for a blank query', () => {
  expect(searchWorksites(worksites, ' ')).toEqual(worksites);
});
