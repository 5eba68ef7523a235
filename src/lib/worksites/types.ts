export type TriageCategory = 'A' | 'B' | 'C' | 'D' | 'none';
export type WorksiteStatus = 'notStarted' | 'inProgress' | 'assignmentComplete' | 'noFurtherWork';
export type WorksiteFormKind = 'triage' | 'report' | 'extrication';
export type AnswerSource = 'observed' | 'radio' | 'paper';

export interface WorksitePosition {
  lat: number;
  lon: number;
}

/** The part of a form that the rules read. A phone row and a manager record both fit it. */
export interface WorksiteForm {
  id: string;
  templateId: string;
  /** Untyped, because the server also stores forms that break their template. */
  values: Readonly<Record<string, unknown>>;
  createdAt: string;
  /** A `draft` belongs to no worksite. */
  state?: string;
  /** A `duplicate` or `void` form stays in the timeline and is left out of everything else. */
  annotationStatus?: string | null;
}

/** One form in a worksite's timeline. */
export interface WorksiteEntry<Form extends WorksiteForm = WorksiteForm> {
  form: Form;
  kind: WorksiteFormKind;
  /** The form's own time (`assessedAt`, `reportedAt`, `extricatedAt`), with its UTC offset. */
  time: string;
  timeMs: number;
  position: WorksitePosition | null;
  /** Annotated as a duplicate or void. */
  isExcluded: boolean;
  isFarFromWorksite: boolean;
  /** Another counted extrication of this worksite has the same victim number. */
  hasDuplicateVictimNumber: boolean;
}

/** A count, with the form that last reported it. */
export interface ReportedCount {
  value: number;
  time: string;
  formId: string;
  formKind: WorksiteFormKind;
  source: AnswerSource;
  teamIdLabel: string | null;
}

export interface WorksiteHazards {
  /** F16 option values of every triage. */
  types: string[];
  /** The latest G9, then the F16 notes from newest to oldest. */
  notes: string[];
}

export type WorksiteFlag =
  /** Live victims are reported, but the category is C, D, none or absent. */
  | 'needsRetriage'
  /** A triage newer than the closing report found possible live victims. */
  | 'reopened'
  /** Closed, but the last reported live count is above 0. */
  | 'closedWithLiveVictims'
  /** A triage more than 50 m away has the same ID. */
  | 'sharedId'
  | 'missingId'
  | 'noTriage'
  /** A form lies more than 100 m from the worksite. */
  | 'farForm'
  | 'duplicateVictimNumber';

export interface Worksite<Form extends WorksiteForm = WorksiteForm> {
  /** URL-safe, and the same on every client that holds the same forms. */
  key: string;
  /** The result of `normalizeWorksiteId`; empty when the form has no ID. */
  normalizedId: string;
  /** The ID as written on the latest triage; empty when the form has no ID. */
  worksiteId: string;
  sector: string | null;
  position: WorksitePosition | null;
  address: string | null;
  boundaryDescription: string | null;
  /** An E5 option value. */
  buildingUse: string | null;
  /** Null when the worksite has no triage. */
  category: TriageCategory | null;
  /** The category that decides the rank: A when `needsRetriage`, otherwise C without a triage. */
  rankCategory: TriageCategory;
  status: WorksiteStatus;
  isClosed: boolean;
  teamOnSite: string | null;
  hazards: WorksiteHazards;
  /** Null is unknown, which is distinct from a value of 0. */
  live: ReportedCount | null;
  missing: ReportedCount | null;
  deceased: ReportedCount | null;
  rescuedCount: number;
  recoveredCount: number;
  /** Most urgent first. */
  flags: WorksiteFlag[];
  /** The own time of the latest counted form. */
  lastReportedAt: string;
  latestTriage: Form | null;
  /** Oldest first, excluded forms included. */
  entries: WorksiteEntry<Form>[];
}
