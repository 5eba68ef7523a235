import type * as Api from '@/api/generated/schema';

import { readJson } from './read-json';
import {
  FakeApiError,
  type FakeRequest,
  type FakeRoute,
  type FakeSession,
  type FakeState,
  type FakeUser,
} from './state';

export function addUser(state: FakeState, request: Api.SignUpRequest): FakeUser {
  const email = request.email.trim().toLowerCase();
  if (state.users.some((user) => user.email === email)) throw new FakeApiError(409, 'email_taken');
  const user = { ...request, email, id: crypto.randomUUID(), createdAt: new Date().toISOString() };
  state.users.push(user);
  return user;
}

export function requireUser({ state, request }: FakeRequest): FakeUser {
  const accessToken = request.headers.get('authorization')?.replace('Bearer ', '') ?? '';
  const session = state.sessions.find(({ id }) => id === state.accessTokens.get(accessToken));
  const user = state.users.find(({ id }) => id === session?.userId);
  if (!user) throw new FakeApiError(401, 'not_authenticated');
  return user;
}

function describeUser(state: FakeState, user: FakeUser): Api.UserProfile {
  const { id, email, displayName, createdAt } = user;
  const membership = state.memberships.findLast(({ userId }) => userId === id);
  const role = membership?.state === 'approved' ? membership.role : 'member';
  return { id, email, displayName, createdAt, role };
}

function issueTokens(state: FakeState, session: FakeSession, user: FakeUser): Api.AuthTokens {
  const accessToken = crypto.randomUUID();
  state.accessTokens.set(accessToken, session.id);
  const refreshToken = `${session.id}.${session.oldestGeneration + 1}`;
  return { accessToken, refreshToken, user: describeUser(state, user) };
}

function openSession(state: FakeState, user: FakeUser): Api.AuthTokens {
  const session = { id: crypto.randomUUID(), userId: user.id, oldestGeneration: 0 };
  state.sessions.push(session);
  return issueTokens(state, session, user);
}

async function readRefreshToken(request: Request) {
  const { refreshToken } = await readJson<Api.RefreshTokenRequest>(request);
  const [sessionId, generation] = refreshToken.split('.');
  return { sessionId, generation: Number(generation) };
}

function requirePassword(user: FakeUser, password: string) {
  if (user.password !== password) throw new FakeApiError(400, 'wrong_password');
}

export const accountRoutes: Record<string, FakeRoute> = {
  async 'POST /auth/sign-up'({ state, request }) {
    const user = addUser(state, await readJson(request));
    return Response.json(openSession(state, user), { status: 201 });
  },
  async 'POST /auth/sign-in'({ state, request }) {
    const { email, password } = await readJson<Api.SignInRequest>(request);
    const user = state.users.find((candidate) => candidate.email === email.trim().toLowerCase());
    if (user?.password !== password) throw new FakeApiError(401, 'invalid_credentials');
    return openSession(state, user);
  },
  async 'POST /auth/refresh'({ state, request }) {
    const { sessionId, generation } = await readRefreshToken(request);
    const session = state.sessions.find(({ id }) => id === sessionId);
    const user = state.users.find(({ id }) => id === session?.userId);
    if (!session || !user || generation < session.oldestGeneration) {
      throw new FakeApiError(401, 'invalid_refresh_token');
    }
    session.oldestGeneration = generation;
    return issueTokens(state, session, user);
  },
  async 'POST /auth/sign-out'({ state, request }) {
    const { sessionId } = await readRefreshToken(request);
    state.sessions = state.sessions.filter(({ id }) => id !== sessionId);
  },
  async 'PATCH /users/me'(fakeRequest) {
    const user = requireUser(fakeRequest);
    user.displayName = (await readJson<Api.ProfileUpdate>(fakeRequest.request)).displayName;
    return describeUser(fakeRequest.state, user);
  },
  async 'POST /users/me/change-password'(fakeRequest) {
    const user = requireUser(fakeRequest);
    const change = await readJson<Api.PasswordChange>(fakeRequest.request);
    requirePassword(user, change.currentPassword);
    user.password = change.newPassword;
  },
  async 'POST /users/me/delete'(fakeRequest) {
    const { state, request } = fakeRequest;
    const user = requireUser(fakeRequest);
    requirePassword(user, (await readJson<Api.AccountDeletion>(request)).password);
    state.users = state.users.filter((other) => other !== user);
    state.memberships = state.memberships.filter(({ userId }) => userId !== user.id);
  },
};
