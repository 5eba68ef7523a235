import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { DAY_MS } from '@/lib/time';

import {
  addModelPhoto,
  enqueueRecord,
  getRepository,
  type ModelPhone,
  type ModelRecord,
  modelTypes,
  saveRecord,
  type World,
} from './model';

type Action = (world: World, phone: ModelPhone) => unknown;

export function pickItem<Item>({ random }: World, items: readonly Item[]): Item | undefined {
  return items[Math.floor(random() * items.length)];
}

function isOnPhone(record: ModelRecord): boolean {
  return getRepository(record, record.phone).get(record.id) !== null;
}

function pickOwnRecord(world: World, phone: ModelPhone) {
  return pickItem(
    world,
    world.records.filter((record) => record.phone === phone && isOnPhone(record)),
  );
}

async function saveNextVersion(world: World, record: ModelRecord) {
  const photos = record.saved.photos.filter(() => world.random() < 0.7);
  const takesPhotos = record.type === 'form' || record.type === 'waypoint';
  while (takesPhotos && photos.length < 3 && world.random() < 0.4) {
    photos.push(await addModelPhoto(world, record));
  }
  // A sync may have applied an admin's delete while the photos were being stored.
  if (record.revision > 0 && !isOnPhone(record)) return;
  record.saved = { label: world.createLabel(), photos };
  saveRecord(record);
  if (record.type === 'message' || world.random() < 0.8) enqueueRecord(record);
}

const createRecord: Action = async (world, phone) => {
  const record: ModelRecord = {
    id: randomUUID(),
    type: pickItem(world, modelTypes) ?? 'form',
    phone,
    saved: { label: '', photos: [] },
    queued: null,
    revision: 0,
    deletedBy: null,
  };
  await saveNextVersion(world, record);
  world.records.push(record);
};

const editRecord: Action = async (world, phone) => {
  const record = pickOwnRecord(world, phone);
  if (record && record.type !== 'message') await saveNextVersion(world, record);
};

const deleteRecord: Action = (world, phone) => {
  const record = pickOwnRecord(world, phone);
  if (!record) return;
  getRepository(record, phone).delete(record.id);
  record.deletedBy = 'author';
};

const deleteAsAdmin: Action = async (world) => {
  const record = pickItem(
    world,
    world.records.filter(({ queued, deletedBy }) => queued && !deletedBy),
  );
  if (!record) return;
  record.deletedBy = 'admin';
  const mutation = {
    recordType: record.type,
    recordId: record.id,
    revision: 0,
    operation: 'delete',
  };
  await world.team.admin.sendRequest('POST', `/teams/${world.team.id}/mutations`, {
    mutations: [mutation],
  });
};

export async function readmitMember({ team }: World, phone: ModelPhone): Promise<void> {
  await phone.member.sendRequest('POST', '/memberships', { teamCode: team.code });
  await team.updateMembership(phone.member, { state: 'approved' });
  phone.isRemoved = false;
}

const toggleRemoval: Action = async (world, phone) => {
  if (phone.isRemoved) return readmitMember(world, phone);
  phone.isRemoved = true;
  await world.team.updateMembership(phone.member, { state: 'removed' });
};

const signOutAndIn: Action = async (_world, { services, member }) => {
  services.device.setState({ isAirplaneMode: false });
  await services.session.signOut();
  await services.session.signIn(member);
};

/** As when the app is suspended, again and again, between a refresh and the resend. */
const syncWithExpiringTokens: Action = ({ link }, { services }) => {
  link.expireTokensInFlight(8);
  return services.teamSync.syncNow();
};

const restartApp: Action = async (_world, phone) => {
  phone.services = await phone.services.restart();
};

const toggleAirplaneMode: Action = (_world, { services }) =>
  services.device.setState(({ isAirplaneMode }) => ({ isAirplaneMode: !isAirplaneMode }));

const jumpClock: Action = (world) =>
  jest.setSystemTime(
    pickItem(world, [Date.UTC(2000, 0), jest.getRealSystemTime(), Date.now() + 2 * DAY_MS]),
  );

const actionWeights: [Action, number][] = [
  [createRecord, 10],
  [editRecord, 9],
  [deleteRecord, 2],
  [deleteAsAdmin, 1],
  [toggleRemoval, 1],
  [signOutAndIn, 1],
  [restartApp, 3],
  [toggleAirplaneMode, 2],
  [jumpClock, 1],
  [({ link }) => link.expireAccessTokens(), 2],
  [syncWithExpiringTokens, 1],
  [({ link }) => link.deliverLateRequests(), 2],
  [(_world, { services }) => services.teamSync.syncNow(), 2],
  [(_world, { services }) => void services.teamSync.syncNow(), 2],
  // Requests in flight get a little further, so that the next action meets them at any stage.
  [({ random }) => sleep(random() * 10), 4],
];

export const weightedActions = actionWeights.flatMap(([action, weight]) =>
  Array<Action>(weight).fill(action),
);
