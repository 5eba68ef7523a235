import type { IncidentSummary } from '@/api/generated/schema';
import { createSafeFileName } from '@/lib/export/file-name';

const URL_LIFETIME_MS = 60_000;

/** Names a file as the server names its exports: one from an exercise says so first. */
export function createExportFileName(
  incident: IncidentSummary,
  title: string,
  extension: string,
): string {
  return createSafeFileName(incident.isExercise ? `EXERCISE ${title}` : title, extension);
}

export function downloadText(text: string, fileName: string, mimeType: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), URL_LIFETIME_MS);
}
