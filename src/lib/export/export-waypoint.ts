import { getIconLabel } from '@/lib/icons/icon-text';
import type { Language } from '@/translations/languages';

import type { ExportWaypoint } from './export-document';

export function createExportWaypoint(
  { name, note, lat, lon, createdAt, iconId }: Omit<ExportWaypoint, 'iconLabel'>,
  language: Language,
): ExportWaypoint {
  return { name, note, lat, lon, createdAt, iconId, iconLabel: getIconLabel(iconId, language) };
}
