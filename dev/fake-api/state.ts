import type * as Api from '@/api/generated/schema';

export interface FakeUser {
  id: string;
  email: string;
  password: string;
  displayName: string;
  createdAt: string;
}

export interface FakeSession {
  id: string;
  userId: string;
  /** Refresh tokens of an earlier generation are revoked. */
  oldestGeneration: number;
}

export interface FakeMembership extends Omit<Api.CurrentMembership, 'team'> {
  userId: string;
  teamId: string;
}

export interface FakeRecord {
  id: string;
  recordType: Api.RecordType;
  revision: number;
  authorId: string;
  receivedAt: string;
  changeSequence: number;
  /** Null for a tombstone. */
  payload: Partial<Api.FormPayload & Api.TrackPayload & Api.MessagePayload> | null;
}

export interface FakeTeam extends Api.TeamSummary {
  code: string;
  changeSequence: number;
  lastReceivedAtMs: number;
  records: Map<string, FakeRecord>;
  photoFiles: Map<string, Uint8Array<ArrayBuffer>>;
}

export interface FakeState {
  databaseEpoch: string;
  users: FakeUser[];
  sessions: FakeSession[];
  /** Maps each unexpired access token to its session's id. */
  accessTokens: Map<string, string>;
  /** A user's last entry is their current membership. */
  memberships: FakeMembership[];
  teams: FakeTeam[];
}

/** What a route is called with. `user` is looked up only by the routes that need one. */
export interface FakeRequest {
  state: FakeState;
  request: Request;
  query: URLSearchParams;
  pathParams: Record<string, string>;
}

/** Returns the JSON body, a whole response, or nothing for 204. */
export type FakeRoute = (request: FakeRequest) => unknown;

export class FakeApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: Api.ErrorCode,
  ) {
    super(`The fake API responded with ${code}`);
  }

  toBody(): Api.ErrorBody {
    return { code: this.code, detail: this.message };
  }
}

export function createErrorResponse(
  status: number,
  code: Api.ErrorCode,
  headers?: Record<string, string>,
): Response {
  return Response.json(new FakeApiError(status, code).toBody(), { status, headers });
}
