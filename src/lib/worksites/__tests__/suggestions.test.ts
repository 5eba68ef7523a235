import {
  createExtrication,
  createReport,
  createTriage,
} from '../../../../test/support/worksite-forms';
import {
  suggestNextReportNumber,
  suggestNextVictimNumber,
  suggestNextWorksiteId,
} from '../suggestions';

const values = { worksiteId: 'a-nzl01-0056' };

describe('report and victim numbers', () => {
  it('start at 1', () => {
    expect(suggestNextVictimNumber([createTriage()], values)).toBe(1);
  });

  it('follow the highest report number of the worksite', () => {
    const forms = [createReport({ reportNumber: 4 }), createReport({ reportNumber: 2 })];
    expect(suggestNextReportNumber(forms, values)).toBe(5);
  });

  it('ignore other worksites', () => {
    const forms = [createExtrication(), createExtrication({ worksiteId: 'C-6', victimNumber: 8 })];
    expect(suggestNextVictimNumber(forms, values)).toBe(2);
  });
});

describe('suggestNextWorksiteId', () => {
  const range = { first: 50, last: 59 };
  const suggestAfter = (...worksiteIds: string[]) =>
    suggestNextWorksiteId(
      worksiteIds.map((worksiteId) => createTriage({ worksiteId })),
      'NZL01',
      range,
    );

  it('suggests nothing without a number range', () => {
    expect(suggestNextWorksiteId([createTriage()], 'NZL01', null)).toBeNull();
  });

  it('starts at the first number of the range', () => {
    expect(suggestAfter()).toBe('NZL01-0050');
  });

  it('follows the highest number used, however it was written', () => {
    expect(suggestAfter('NZL01-0051', 'b nzl01 0056')).toBe('NZL01-0057');
  });

  it("ignores other squads' ranges and other teams", () => {
    expect(suggestAfter('NZL01-0100', 'AUS01-0055')).toBe('NZL01-0050');
  });

  it('suggests nothing once the range is used up', () => {
    expect(suggestAfter('NZL01-0059')).toBeNull();
  });
});
