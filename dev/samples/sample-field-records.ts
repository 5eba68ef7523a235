import type {
  MarkingUpsert,
  MessageUpsert,
  TrackUpsert,
  WaypointUpsert,
} from '@/api/generated/schema';
import { simplifyLine } from '@/lib/tracks/simplify-line';
import { createTrackLine } from '@/lib/tracks/track-points';

import { createEnvelope, getStreetPosition, type SampleSource } from './sample-source';
import { formatSampleWorksiteId, type SampleWorksite } from './sample-worksites';

const waypointTexts = [
  ['ocha-road-barrier', 'Road barrier, north gate', 'Police let team vehicles through.'],
  ['sar-failed', 'Leaning block', 'Keep 20 m clear. The facade moved in the last aftershock.'],
  ['sar-victim-detected', 'Dog alert', 'Two dogs alerted at the rear stairwell.'],
  ['sar-destroyed', 'Bakery', ''],
  ['sar-damaged', 'Pharmacy', 'The owner has given access to its stock.'],
  ['sar-base-of-operations', 'Base of operations', ''],
  ['sar-hazardous-material', 'Gas cylinders', 'About ten, in the yard of the restaurant.'],
  ['ocha-bridge-destroyed', 'Footbridge', 'Use the road bridge, 400 m south.'],
  ['sar-helicopter-landing-site', 'School pitch', 'Wires on the east side.'],
] as const;

const messageTexts = [
  'Sector B assessment is uploaded. Nine full collapses, most along Kurtuluş Caddesi.',
  'Thanks. AUS01 is taking 0051.',
  'Second casualty is out at 0049, stable. We still have voice contact with one more.',
  'Ambulance is on its way to you. Do you need a relief squad?',
  'Yes, in about two hours. Bring more shoring timber.',
  'New A at 0056: two live, strong smell of gas. No cutting until it is shut off.',
];

const BLOCK_LENGTH_M = 100;
const TRACK_POINT_SPACING_M = 10;
const TRACK_POINT_INTERVAL_MINUTES = 0.25;

export function createWaypoint(
  source: SampleSource,
  waypointIndex: number,
  radiusM: number,
): WaypointUpsert {
  const [iconId, name, note] =
    waypointTexts[waypointIndex % waypointTexts.length] ?? waypointTexts[0];
  const ageMinutes = source.pickInteger(8, 1800);
  return {
    ...createEnvelope(source),
    recordType: 'waypoint',
    payload: {
      iconId,
      name,
      note,
      ...getStreetPosition(
        source.pickInteger(-radiusM, radiusM),
        source.pickInteger(-radiusM, radiusM),
      ),
      accuracyM: source.pickInteger(3, 12),
      photos: source.createPhotos(waypointIndex < 2 ? 1 : 0, ageMinutes),
      createdAt: source.getInstant(ageMinutes),
      updatedAt: source.getInstant(ageMinutes),
    },
  };
}

/** Returns a walk along six blocks, turning north or east at each corner. */
export function createTrack(
  source: SampleSource,
  trackIndex: number,
  radiusM: number,
): TrackUpsert {
  const pointsPerBlock = BLOCK_LENGTH_M / TRACK_POINT_SPACING_M;
  const pointCount = 6 * pointsPerBlock + 1;
  const startAgeMinutes = source.pickInteger(60, 1800);
  const getAgeMinutes = (seq: number) => startAgeMinutes - seq * TRACK_POINT_INTERVAL_MINUTES;
  let eastM = source.pickInteger(-radiusM, radiusM - 3 * BLOCK_LENGTH_M);
  let northM = source.pickInteger(-radiusM, radiusM - 3 * BLOCK_LENGTH_M);
  let isHeadingNorth = true;

  const points = Array.from({ length: pointCount }, (_, seq) => {
    const position = getStreetPosition(eastM, northM);
    if (seq % pointsPerBlock === 0 && source.pickChance(0.8)) isHeadingNorth = !isHeadingNorth;
    if (isHeadingNorth) northM += TRACK_POINT_SPACING_M;
    else eastM += TRACK_POINT_SPACING_M;
    return {
      seq,
      segmentIndex: 0,
      ...position,
      ele: 85 + source.pickInteger(0, 3),
      time: source.getInstant(getAgeMinutes(seq)),
      accuracyM: source.pickInteger(3, 9),
    };
  });
  return {
    ...createEnvelope(source),
    recordType: 'track',
    payload: {
      name: `Sector ${trackIndex % 2 === 0 ? 'B' : 'A'} sweep ${Math.floor(trackIndex / 2) + 1}`,
      startedAt: source.getInstant(startAgeMinutes),
      endedAt: source.getInstant(getAgeMinutes(pointCount - 1)),
      distanceM: (pointCount - 1) * TRACK_POINT_SPACING_M,
      simplifiedLine: simplifyLine(createTrackLine(points)),
      points,
    },
  };
}

/** Returns a search X while no team has reported from `worksite`, and its worksite box after. */
export function createMarking(
  source: SampleSource,
  worksite: SampleWorksite,
  formId: string,
): MarkingUpsert {
  const ageMinutes = worksite.triageAgeMinutes;
  const sharedFields = {
    formId,
    worksiteId: formatSampleWorksiteId(worksite),
    hazards: worksite.hazards.includes('gas') ? 'Gas' : '',
    createdAt: source.getInstant(ageMinutes),
    updatedAt: source.getInstant(ageMinutes),
  };
  const completedAt = source.getSiteInstant(ageMinutes);
  return {
    ...createEnvelope(source),
    recordType: 'marking',
    payload: worksite.report
      ? {
          ...sharedFields,
          kind: 'worksite',
          asrRows: [{ teamIdLabel: 'NZL01', asrLevel: 2, completedAt }],
          isNoFurtherWork: worksite.report.isFurtherWorkRequired === false,
        }
      : {
          ...sharedFields,
          kind: 'search',
          teamIdLabel: 'NZL01',
          timeIn: source.getSiteInstant(ageMinutes + 45),
          timeOut: completedAt,
          liveCount: worksite.liveCount,
          deadCount: worksite.deceasedCount ?? null,
          complete: true,
          searchedArea: '',
        },
  };
}

export function createMessages(source: SampleSource): MessageUpsert[] {
  return messageTexts.map((text, messageIndex) => ({
    ...createEnvelope(source),
    recordType: 'message',
    payload: { text, sentAt: source.getInstant((messageTexts.length - messageIndex) * 0.4) },
  }));
}
