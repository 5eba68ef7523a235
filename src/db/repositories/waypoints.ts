import { and, desc, eq, inArray, not, or, type SQL, sql } from 'drizzle-orm';

import type { RepositoryContext } from '@/db/records/context';
import { waypointDefinition } from '@/db/records/definitions';
import {
  createRecordRepository,
  type RecordInput,
  type RecordRepository,
} from '@/db/records/record-repository';
import { type Annotation, annotations } from '@/db/schema/annotations';
import { type Waypoint, waypoints } from '@/db/schema/waypoints';
import { mapEffectiveAnnotations } from '@/lib/annotations';
import type { Coordinates } from '@/lib/coordinates/coordinates';
import { liveVictimIconIds } from '@/lib/icons/icon-ids';
import { findIconIdsByLabel } from '@/lib/icons/icon-text';
import { foldText } from '@/lib/text';
import type { Language } from '@/translations/languages';

export type WaypointInput = RecordInput<typeof waypoints>;

/** `resolution` is the annotation that resolved the waypoint, or null while it is active. */
export type AnnotatedWaypoint = Waypoint & { resolution: Annotation | null };

export const waypointFilters = ['all', 'active', 'liveVictims', 'resolved'] as const;

export type WaypointFilter = (typeof waypointFilters)[number];

export interface WaypointQuery {
  /** Each word must be in the name, the note or the icon's label. */
  text: string;
  language: Language;
  filter: WaypointFilter;
  /** Sorts by distance from here. Without it the newest comes first. */
  origin: Coordinates | null;
  limit: number;
}

export interface WaypointRepository extends RecordRepository<Waypoint, WaypointInput> {
  getAnnotated(id: string): AnnotatedWaypoint | null;
  search(query: WaypointQuery): AnnotatedWaypoint[];
  /** The waypoints whose saved content has not been queued for upload. */
  listUnqueuedIds(): string[];
}

function matchWord(word: string, language: Language): SQL | undefined {
  return or(
    sql`instr(${waypoints.searchText}, ${word}) > 0`,
    inArray(waypoints.iconId, findIconIdsByLabel(word, language)),
  );
}

/** Orders by squared distance on a plane, which agrees with the geodesic within a disaster area. */
function orderByDistance({ lat, lon }: Coordinates): SQL {
  const northing = sql`(${waypoints.lat} - ${lat})`;
  const lonDifference = sql`abs(${waypoints.lon} - ${lon})`;
  const easting = sql`(min(${lonDifference}, 360 - ${lonDifference}) * ${Math.cos((lat * Math.PI) / 180)})`;
  return sql`${northing} * ${northing} + ${easting} * ${easting}`;
}

/** One JSON parameter, because SQLite limits the number of parameters. */
function selectFromList(ids: string[]): SQL {
  return sql`(select value from json_each(${JSON.stringify(ids)}))`;
}

export function createWaypointRepository(context: RepositoryContext): WaypointRepository {
  const { orm } = context.database;
  const records = createRecordRepository<Waypoint, WaypointInput>(context, waypointDefinition);

  function mapResolutions(where?: SQL) {
    const matchAccount = eq(annotations.accountId, context.getScope().accountId);
    return mapEffectiveAnnotations(
      orm.select().from(annotations).where(and(matchAccount, where)).all(),
    );
  }

  function addResolutions(rows: Waypoint[]): AnnotatedWaypoint[] {
    const rowIds = selectFromList(rows.map((row) => row.id));
    const resolutions = mapResolutions(inArray(annotations.targetRecordId, rowIds));
    return rows.map((row) => ({ ...row, resolution: resolutions.get(row.id) ?? null }));
  }

  function matchFilter(filter: WaypointFilter): SQL | undefined {
    if (filter === 'all') return undefined;
    const matchResolved = inArray(waypoints.id, selectFromList([...mapResolutions().keys()]));
    return {
      active: not(matchResolved),
      liveVictims: and(not(matchResolved), inArray(waypoints.iconId, liveVictimIconIds)),
      resolved: matchResolved,
    }[filter];
  }

  return {
    ...records,
    getAnnotated(id) {
      const row = records.get(id);
      return row && (addResolutions([row])[0] ?? null);
    },
    search({ text, language, filter, origin, limit }) {
      const words = foldText(text).match(/\S+/g) ?? [];
      const matchWords = words.map((word) => matchWord(word, language));
      const rows = orm
        .select()
        .from(waypoints)
        .where(and(records.matchVisible(), matchFilter(filter), ...matchWords))
        .orderBy(origin ? orderByDistance(origin) : desc(waypoints.createdAt))
        .limit(limit)
        .all();
      return addResolutions(rows);
    },
    listUnqueuedIds: () =>
      records.list({ where: eq(waypoints.state, 'local') }).map((row) => row.id),
  };
}
