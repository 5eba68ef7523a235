import { foldText } from '@/lib/text';

/** Returns the text that the waypoint list searches. */
export function createWaypointSearchText(name: string, note: string): string {
  return foldText(`${name}\n${note}`);
}
