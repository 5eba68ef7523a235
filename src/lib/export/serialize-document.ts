import type { ExportDocument, ExportFormat } from './export-document';
import { serializeGpx } from './gpx';
import { serializeKml } from './kml';

export function serializeDocument(content: ExportDocument, format: ExportFormat): string {
  return format === 'gpx' ? serializeGpx(content) : serializeKml(content);
}
