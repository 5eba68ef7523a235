import type { AnnotationStatus } from '@/api/generated/schema';

export interface AnnotationFacts {
  targetRecordId: string;
  status: AnnotationStatus;
  createdAt: string;
  /** Null for an annotation that has not reached the server yet. */
  receivedAt: string | null;
}

// The server's clock gives the order, because a phone's may be wrong. An unsent one is the latest.
function getArrivalTime({ receivedAt }: AnnotationFacts): number {
  return receivedAt === null ? Number.MAX_SAFE_INTEGER : Date.parse(receivedAt);
}

function compareByArrival(first: AnnotationFacts, second: AnnotationFacts): number {
  return (
    getArrivalTime(first) - getArrivalTime(second) ||
    Date.parse(first.createdAt) - Date.parse(second.createdAt)
  );
}

/** Maps a record id to its latest annotation. A record whose latest is `active` has no entry. */
export function mapEffectiveAnnotations<Annotation extends AnnotationFacts>(
  annotations: readonly Annotation[],
): Map<string, Annotation> {
  const effectiveAnnotations = new Map<string, Annotation>();
  for (const annotation of [...annotations].sort(compareByArrival)) {
    if (annotation.status === 'active') effectiveAnnotations.delete(annotation.targetRecordId);
    else effectiveAnnotations.set(annotation.targetRecordId, annotation);
  }
  return effectiveAnnotations;
}
