import type { ClearanceMarking, SearchMarking, VictimMarking, WorksiteMarking } from '../types';

export const searchMarking: SearchMarking = {
  kind: 'search',
  teamIdLabel: 'nzl01',
  timeIn: '2027-01-09T23:35:00+05:45',
  timeOut: '2027-01-10T00:20:00+05:45',
  hazards: 'gas',
  liveCount: 2,
  deadCount: 1,
  complete: true,
  searchedArea: '',
};

export const worksiteMarking: WorksiteMarking = {
  kind: 'worksite',
  worksiteId: 'B-2b',
  hazards: 'asbestos',
  triageCategory: 'B',
  asrRows: [
    { teamIdLabel: 'AUS01', asrLevel: 2, completedAt: '2027-10-05T09:00:00+03:00' },
    { teamIdLabel: 'TUR02', asrLevel: 3, completedAt: '2027-10-06T18:00:00+03:00' },
  ],
  isNoFurtherWork: false,
};

export const victimMarking: VictimMarking = { kind: 'victim', liveCounts: [2], deadCounts: [1] };

export const clearanceMarking: ClearanceMarking = {
  kind: 'clearance',
  letter: 'C',
  teamIdLabel: 'AUS01',
  clearedAt: '2027-10-05T09:00:00+03:00',
};
