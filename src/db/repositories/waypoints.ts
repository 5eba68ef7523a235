import type { RepositoryContext } from '@/db/records/context';
import { waypointDefinition } from '@/db/records/definitions';
import {
  createRecordRepository,
  type RecordInput,
  type RecordRepository,
} from '@/db/records/record-repository';
import type { Waypoint, waypoints } from '@/db/schema/waypoints';

export type WaypointInput = RecordInput<typeof waypoints>;

export type WaypointRepository = RecordRepository<Waypoint, WaypointInput>;

export function createWaypointRepository(context: RepositoryContext): WaypointRepository {
  return createRecordRepository(context, waypointDefinition);
}
