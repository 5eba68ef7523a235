// SYNC_MODEL_SEED_COUNT and SYNC_MODEL_FIRST_SEED choose the seeds. A seed fixes the actions; how
// they interleave with requests in flight varies, and the invariants hold for every interleaving.
import { queryDatabase } from '../../dev/runner/postgres';
import { createSeededRandom } from '../../dev/seeded-random';
import { createTeam, type Member, type Team } from '../../dev/team-setup';
import { connectPhone } from '../support/connect-phone';
import { stopTestServices } from '../support/create-test-services';
import { startTestServer, type TestServer } from '../support/server';
import { pickItem, readmitMember, weightedActions } from './sync-model/actions';
import {
  expectConvergence,
  expectNoSignInPrompt,
  expectNothingUnsentIsLost,
} from './sync-model/invariants';
import type { ModelPhone, World } from './sync-model/model';
import { createUnreliableLink } from './sync-model/unreliable-link';

const firstSeed = Number(process.env.SYNC_MODEL_FIRST_SEED ?? 1);
const seedCount = Number(process.env.SYNC_MODEL_SEED_COUNT ?? 8);
const seeds = Array.from({ length: seedCount }, (_, index) => firstSeed + index);
const actionCount = 50;
const recordTables = ['photos', 'forms', 'waypoints', 'tracks', 'messages', 'record_versions'];

let server: TestServer;
let team: Team;
let members: Member[];
let world: World;

async function createWorld(seed: number): Promise<World> {
  const link = createUnreliableLink(createSeededRandom(-seed));
  const phones = await Promise.all(
    members.map(async (member): Promise<ModelPhone> => {
      const services = await connectPhone(server.url, member, link.fetch);
      return { member, services, isRemoved: false };
    }),
  );
  let labelCount = 0;
  const createLabel = () => `Label ${++labelCount}`;
  return { team, link, phones, records: [], random: createSeededRandom(seed), createLabel };
}

async function syncAllPhones() {
  await Promise.all(
    world.phones.map(async ({ services }) => {
      await services.teamSync.syncNow();
      await services.uploadQueue.flush();
    }),
  );
}

async function endFaults() {
  world.link.endFaults();
  for (const phone of world.phones) {
    phone.services.device.setState({ isAirplaneMode: false });
    if (phone.isRemoved) await readmitMember(world, phone);
  }
  await world.link.waitUntilQuiet();
  await syncAllPhones();
  await world.link.deliverLateRequests();
  await syncAllPhones();
}

/** The one step that needs the user: keeping unsent changes to a record that an admin deleted. */
function saveDeletedRecordsAsNew() {
  for (const record of world.records.filter(({ deletedBy }) => deletedBy === 'admin')) {
    const { repositories } = record.phone.services;
    if (repositories.outbox.get(record.id)?.errorCode !== 'record_deleted') continue;
    const id = repositories.transfers.saveAsNew(record.type, record.id);
    const { photos = [] } = repositories.forms.get(id) ?? repositories.waypoints.get(id) ?? {};
    expect(photos).toHaveLength(record.saved.photos.length);
    const saved = { label: record.saved.label, photos };
    world.records.push({ ...record, id, saved, queued: saved, revision: 1, deletedBy: null });
    record.deletedBy = 'author';
  }
}

beforeAll(async () => {
  server = await startTestServer({ environment: { ACCESS_TOKEN_LIFETIME_SECONDS: '86400' } });
  team = await createTeam(server);
  members = await Promise.all(['Aroha', 'Tane', 'Tom'].map((name) => team.addMember(name)));
  jest.useFakeTimers({
    doNotFake: [
      'clearImmediate',
      'clearInterval',
      'clearTimeout',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'setImmediate',
      'setInterval',
      'setTimeout',
    ],
  });
});

// Emptying the tables is much cheaper than a new team for each seed.
afterEach(async () => {
  stopTestServices();
  await world.link.waitUntilQuiet();
  for (const phone of world.phones) {
    phone.services.storage.database.close();
    if (phone.isRemoved) await readmitMember(world, phone);
  }
  await queryDatabase(
    server.databaseUrl,
    recordTables.map((table) => `delete from ${table};`).join(''),
  );
});

afterAll(() => server.stop());

it.each(seeds)('loses and duplicates nothing among three phones, seed %i', async (seed) => {
  world = await createWorld(seed);
  world.link.setFaultRate(pickItem(world, [0.1, 0.3, 0.5]) ?? 0);

  for (let step = 0; step < actionCount; step += 1) {
    const phone = pickItem(world, world.phones);
    if (phone) await pickItem(world, weightedActions)?.(world, phone);
    expectNothingUnsentIsLost(world);
    expectNoSignInPrompt(world);
  }
  await endFaults();
  saveDeletedRecordsAsNew();
  await syncAllPhones();
  await syncAllPhones();

  expectNothingUnsentIsLost(world);
  expectNoSignInPrompt(world);
  await expectConvergence(world, server.url);
});
