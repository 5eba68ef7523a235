import { readCategory, readCount, readOptions, readSource, readText } from './answers';
import { estimateDistanceM, FAR_FORM_DISTANCE_M } from './distance';
import { groupDuplicateVictims } from './entries';
import type {
  ReportedCount,
  TriageCategory,
  Worksite,
  WorksiteEntry,
  WorksiteFlag,
  WorksiteForm,
  WorksiteFormKind,
  WorksiteHazards,
  WorksitePosition,
  WorksiteStatus,
} from './types';

export interface WorksiteIdentity {
  key: string;
  normalizedId: string;
  hasSharedId: boolean;
}

type CountKeys = Partial<Record<WorksiteFormKind, string>>;

const liveKeys: CountKeys = { triage: 'confirmedLiveCount', report: 'liveContactCount' };
const missingKeys: CountKeys = { triage: 'missingCount', report: 'missingCount' };
const deceasedKeys: CountKeys = { triage: 'deceasedCount' };

function findCount(newestFirst: WorksiteEntry[], keys: CountKeys): ReportedCount | null {
  for (const { form, kind, time } of newestFirst) {
    const key = keys[kind];
    const value = key ? readCount(form.values, key) : null;
    if (value === null) continue;
    return {
      value,
      time,
      formId: form.id,
      formKind: kind,
      source: readSource(form.values),
      teamIdLabel: readText(form.values, 'teamIdLabel'),
    };
  }
  return null;
}

function findText(entries: WorksiteEntry[], key: string): string | null {
  for (const { form } of entries) {
    const text = readText(form.values, key);
    if (text) return text;
  }
  return null;
}

/** Hazards of all triages are kept: a later triage that omits gas does not show that it is gone. */
function collectHazards(triages: WorksiteEntry[], reports: WorksiteEntry[]): WorksiteHazards {
  const notes = [
    findText(reports, 'ongoingHazards'),
    ...triages.map(({ form }) => readText(form.values, 'hazardNotes')),
  ];
  return {
    types: [...new Set(triages.flatMap(({ form }) => readOptions(form.values, 'hazards')))],
    notes: [...new Set(notes.filter((note) => note !== null))],
  };
}

function readReportStatus(report: WorksiteForm | undefined): WorksiteStatus {
  if (!report) return 'notStarted';
  if (report.values.isAssignmentComplete !== true) return 'inProgress';
  return report.values.isFurtherWorkRequired === false ? 'noFurtherWork' : 'assignmentComplete';
}

function hasPossibleLiveVictims({ values }: WorksiteForm): boolean {
  const category = readCategory(values);
  const isLiveCategory = category === 'A' || category === 'B' || category === 'C';
  return isLiveCategory || (readCount(values, 'confirmedLiveCount') ?? 0) > 0;
}

function isReopenedBy(triage?: WorksiteEntry, report?: WorksiteEntry): boolean {
  if (!triage || !report || readReportStatus(report.form) !== 'noFurtherWork') return false;
  return triage.timeMs > report.timeMs && hasPossibleLiveVictims(triage.form);
}

function flagEntries(entries: WorksiteEntry[], position: WorksitePosition | null): void {
  if (entries.length < 2) return;
  for (const entry of entries) {
    if (!position || !entry.position) continue;
    entry.isFarFromWorksite = estimateDistanceM(position, entry.position) > FAR_FORM_DISTANCE_M;
  }
  for (const entry of groupDuplicateVictims(entries).flat()) entry.hasDuplicateVictimNumber = true;
}

function countExtrications(extrications: WorksiteEntry[], condition: 'live' | 'deceased'): number {
  return extrications.filter(({ form }) => form.values.condition === condition).length;
}

/** Summarises `entries`, which is in time order. Returns null when all of them are excluded. */
export function summarizeWorksite<Form extends WorksiteForm>(
  { key, normalizedId, hasSharedId }: WorksiteIdentity,
  entries: WorksiteEntry<Form>[],
): Worksite<Form> | null {
  const newestFirst = entries.filter((entry) => !entry.isExcluded).reverse();
  const [latestEntry] = newestFirst;
  if (!latestEntry) return null;

  const triages = newestFirst.filter((entry) => entry.kind === 'triage');
  const reports = newestFirst.filter((entry) => entry.kind === 'report');
  const extrications = newestFirst.filter((entry) => entry.kind === 'extrication');
  const [latestTriage] = triages;
  const [latestReport] = reports;
  // A triage describes the site best; an extrication holds the victim's position, not the site's.
  const descriptions = [...triages, ...reports, ...extrications];

  const position = descriptions.find((entry) => entry.position)?.position ?? null;
  flagEntries(newestFirst, position);

  const live = findCount(newestFirst, liveKeys);
  const hasLiveVictims = (live?.value ?? 0) > 0;
  const category = latestTriage ? readCategory(latestTriage.form.values) : null;
  const needsRetriage = hasLiveVictims && category !== 'A' && category !== 'B';
  const rankCategory: TriageCategory = needsRetriage ? 'A' : (category ?? 'C');

  const isReopened = isReopenedBy(latestTriage, latestReport);
  const status = isReopened ? 'assignmentComplete' : readReportStatus(latestReport?.form);
  const isClosed = status === 'noFurtherWork';

  const flags: WorksiteFlag[] = [];
  if (needsRetriage) flags.push('needsRetriage');
  if (isReopened) flags.push('reopened');
  if (isClosed && hasLiveVictims) flags.push('closedWithLiveVictims');
  if (hasSharedId) flags.push('sharedId');
  if (!normalizedId) flags.push('missingId');
  if (!latestTriage && !needsRetriage) flags.push('noTriage');
  if (newestFirst.some((entry) => entry.isFarFromWorksite)) flags.push('farForm');
  if (extrications.some((entry) => entry.hasDuplicateVictimNumber)) {
    flags.push('duplicateVictimNumber');
  }

  return {
    key,
    normalizedId,
    worksiteId: findText(descriptions, 'worksiteId') ?? '',
    sector: findText(descriptions, 'sector'),
    position,
    address: findText(descriptions, 'address'),
    boundaryDescription: findText(descriptions, 'boundaryDescription'),
    buildingUse: findText(triages, 'buildingUse'),
    category,
    rankCategory,
    status,
    isClosed,
    teamOnSite: findText(reports, 'teamIdLabel'),
    hazards: collectHazards(triages, reports),
    live,
    missing: findCount(newestFirst, missingKeys),
    deceased: findCount(triages, deceasedKeys),
    rescuedCount: countExtrications(extrications, 'live'),
    recoveredCount: countExtrications(extrications, 'deceased'),
    flags,
    lastReportedAt: latestEntry.time,
    latestTriage: latestTriage?.form ?? null,
    entries,
  };
}
