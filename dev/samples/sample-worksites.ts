import type { SampleSource } from './sample-source';

/** What happened at one worksite. Its forms and markings are derived from this. */
export interface SampleWorksite {
  number: number;
  eastM: number;
  northM: number;
  triageAgeMinutes: number;
  liveCount: number;
  isRescueUnder12Hours?: boolean;
  missingCount?: number;
  deceasedCount?: number;
  hazards: string[];
  report?: {
    teamIdLabel: string;
    ageMinutes: number;
    liveCount: number;
    missingCount: number;
    /** Absent while the assignment is in progress. */
    isFurtherWorkRequired?: boolean;
  };
  extrications?: ('live' | 'deceased')[];
}

/** One worksite of each category and status: 5 live, 17 missing, 4 rescued and 3 recovered. */
export const typicalWorksites: SampleWorksite[] = [
  {
    number: 56,
    eastM: 0,
    northM: 0,
    triageAgeMinutes: 2,
    liveCount: 2,
    isRescueUnder12Hours: true,
    missingCount: 5,
    hazards: ['gas', 'fallingDebris'],
  },
  {
    number: 49,
    eastM: -230,
    northM: -40,
    triageAgeMinutes: 410,
    liveCount: 3,
    isRescueUnder12Hours: true,
    missingCount: 1,
    deceasedCount: 0,
    hazards: ['unstableStructure'],
    report: { teamIdLabel: 'NZL01', ageMinutes: 26, liveCount: 1, missingCount: 0 },
    extrications: ['live', 'live'],
  },
  {
    number: 51,
    eastM: 260,
    northM: -10,
    triageAgeMinutes: 320,
    liveCount: 3,
    isRescueUnder12Hours: false,
    missingCount: 9,
    hazards: [],
    report: { teamIdLabel: 'AUS01', ageMinutes: 30, liveCount: 2, missingCount: 8 },
    extrications: ['deceased', 'live'],
  },
  {
    number: 53,
    eastM: 170,
    northM: 230,
    triageAgeMinutes: 75,
    liveCount: 0,
    missingCount: 4,
    hazards: ['asbestos'],
  },
  { number: 55, eastM: -90, northM: 260, triageAgeMinutes: 51, liveCount: 0, hazards: [] },
  {
    number: 44,
    eastM: 90,
    northM: -250,
    triageAgeMinutes: 1500,
    liveCount: 0,
    missingCount: 0,
    deceasedCount: 3,
    hazards: [],
    report: {
      teamIdLabel: 'TUR02',
      ageMinutes: 310,
      liveCount: 0,
      missingCount: 0,
      isFurtherWorkRequired: true,
    },
    extrications: ['deceased', 'deceased'],
  },
  {
    number: 41,
    eastM: -280,
    northM: 150,
    triageAgeMinutes: 1720,
    liveCount: 1,
    isRescueUnder12Hours: true,
    missingCount: 0,
    deceasedCount: 0,
    hazards: ['water'],
    report: {
      teamIdLabel: 'NZL01',
      ageMinutes: 1380,
      liveCount: 0,
      missingCount: 0,
      isFurtherWorkRequired: false,
    },
    extrications: ['live'],
  },
];

export function createRandomWorksite(
  source: SampleSource,
  number: number,
  radiusM: number,
): SampleWorksite {
  const triageAgeMinutes = source.pickInteger(90, 4000);
  const liveCount = source.pickChance(0.08) ? source.pickInteger(1, 3) : 0;
  const missingCount = source.pickChance(0.1) ? undefined : source.pickItem([0, 0, 0, 1, 2, 5]);
  const isComplete = source.pickChance(0.6);
  const worksite: SampleWorksite = {
    number,
    eastM: source.pickInteger(-radiusM, radiusM),
    northM: source.pickInteger(-radiusM, radiusM),
    triageAgeMinutes,
    liveCount,
    isRescueUnder12Hours: liveCount > 0 ? source.pickChance(0.5) : undefined,
    missingCount,
    deceasedCount: source.pickInteger(0, 3),
    hazards: source.pickItem([[], [], ['gas'], ['electricity', 'water'], ['unstableStructure']]),
  };
  if (source.pickChance(0.3)) return worksite;
  return {
    ...worksite,
    report: {
      teamIdLabel: source.pickItem(['NZL01', 'AUS01', 'TUR02', 'NED01']),
      ageMinutes: source.pickInteger(35, triageAgeMinutes - 40),
      liveCount: isComplete ? 0 : liveCount,
      missingCount: isComplete ? 0 : (missingCount ?? 0),
      isFurtherWorkRequired: isComplete ? source.pickChance(0.2) : undefined,
    },
    extrications: isComplete
      ? [
          ...Array<'live'>(liveCount).fill('live'),
          ...Array<'deceased'>(worksite.deceasedCount ?? 0).fill('deceased'),
        ]
      : [],
  };
}

export function formatSampleWorksiteId({ number }: SampleWorksite): string {
  return `NZL01-${String(number).padStart(4, '0')}`;
}
