export const markingKinds = ['search', 'worksite', 'victim', 'clearance'] as const;
export const arrowDirections = ['up', 'down', 'left', 'right'] as const;

export type MarkingKind = (typeof markingKinds)[number];
export type ArrowDirection = (typeof arrowDirections)[number];

/** The limits that the server enforces. */
export const markingLimits = {
  teamIdLabel: 20,
  hazards: 120,
  searchedArea: 20,
  worksiteId: 60,
  asrRows: 6,
  countHistory: 4,
  count: 9999,
} as const;

// Every time is ISO 8601 with the UTC offset of the site, and is painted as written.

export interface SearchMarking {
  kind: 'search';
  teamIdLabel: string;
  timeIn: string;
  timeOut?: string | null;
  hazards: string;
  /** Victims still inside; null is unknown. */
  liveCount?: number | null;
  deadCount?: number | null;
  complete: boolean;
  searchedArea: string;
  worksiteId?: string | null;
}

export interface AsrRow {
  teamIdLabel: string;
  asrLevel: number;
  completedAt: string;
}

export interface WorksiteMarking {
  kind: 'worksite';
  worksiteId: string;
  hazards: string;
  triageCategory?: 'A' | 'B' | 'C' | 'D' | 'none' | null;
  asrRows: AsrRow[];
  isNoFurtherWork: boolean;
  arrow?: ArrowDirection | null;
}

export interface VictimMarking {
  kind: 'victim';
  /** Oldest first; all but the last are struck through. */
  liveCounts: number[];
  deadCounts: number[];
  arrow?: ArrowDirection | null;
  worksiteId?: string | null;
}

export interface ClearanceMarking {
  kind: 'clearance';
  letter: 'C' | 'D';
  teamIdLabel: string;
  clearedAt: string;
  worksiteId?: string | null;
}

/** The painted fields of a marking. A phone row and a manager record both fit it. */
export type MarkingContent = SearchMarking | WorksiteMarking | VictimMarking | ClearanceMarking;

/** The preview of a clearance marking has no letter until the user has chosen one. */
export type MarkingPreviewContent =
  MarkingContent | (Omit<ClearanceMarking, 'letter'> & { letter: null });
