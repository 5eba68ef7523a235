import { getRemotePath } from './mutation-routes';
import {
  FakeApiError,
  type FakeRecord,
  type FakeRoute,
  type FakeState,
  type FakeTeam,
} from './state';
import { requireApprovedMember } from './team-routes';

const DEFAULT_PAGE_SIZE = 100;

function describeRecord(state: FakeState, team: FakeTeam, record: FakeRecord) {
  if (!record.payload) return null;
  const { photos, points, ...content } = record.payload;
  return {
    ...content,
    photos: photos?.map((photo) => ({ ...photo, remotePath: getRemotePath(team, photo.id) })),
    pointCount: points?.length,
    authorId: record.authorId,
    authorName: state.users.find(({ id }) => id === record.authorId)?.displayName ?? null,
    incidentId: team.currentIncident.id,
    receivedAt: record.receivedAt,
  };
}

function isLiveMessage({ recordType, payload }: FakeRecord): boolean {
  return recordType === 'message' && payload !== null;
}

export const feedRoutes: Record<string, FakeRoute> = {
  'GET /teams/{teamId}/changes'(fakeRequest) {
    const { state, query } = fakeRequest;
    const { team } = requireApprovedMember(fakeRequest);
    const cursor = Number(query.get('cursor'));
    const records = [...team.records.values()]
      .filter((record) => record.changeSequence > cursor && !isLiveMessage(record))
      .sort((first, second) => first.changeSequence - second.changeSequence);
    const page = records.slice(0, Number(query.get('limit') ?? DEFAULT_PAGE_SIZE));
    return {
      changes: page.map((record) => ({
        recordType: record.recordType,
        recordId: record.id,
        revision: record.revision,
        isDeleted: record.payload === null,
        payload: describeRecord(state, team, record),
      })),
      nextCursor: page.at(-1)?.changeSequence ?? team.changeSequence,
      hasMore: records.length > page.length,
      databaseEpoch: state.databaseEpoch,
    };
  },
  'GET /teams/{teamId}/messages'(fakeRequest) {
    const { state, query } = fakeRequest;
    const { team } = requireApprovedMember(fakeRequest);
    const [after, before] = [query.get('receivedAfter'), query.get('receivedBefore')];
    const limit = Number(query.get('limit') ?? DEFAULT_PAGE_SIZE);
    // A map iterates in insertion order, which is the order of arrival.
    const messages = [...team.records.values()]
      .filter(isLiveMessage)
      .filter(
        ({ receivedAt }) => (!after || receivedAt > after) && (!before || receivedAt < before),
      );
    const page = after ? messages.slice(0, limit) : messages.slice(-limit);
    return {
      messages: page.map((message) => ({
        ...describeRecord(state, team, message),
        id: message.id,
        revision: message.revision,
      })),
      hasMore: messages.length > page.length,
    };
  },
  'GET /teams/{teamId}/tracks/{trackId}/points'(fakeRequest) {
    const { team } = requireApprovedMember(fakeRequest);
    const points = team.records.get(fakeRequest.pathParams.trackId ?? '')?.payload?.points;
    if (!points) throw new FakeApiError(404, 'record_not_found');
    return { points };
  },
};
