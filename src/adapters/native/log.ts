import { consoleTransport, logger } from 'react-native-logs';

import type { LogAdapter } from '@/adapters/log';

/** Writes to the device's own log. Nothing is stored by the app or sent anywhere. */
export function createNativeLogAdapter(): LogAdapter {
  const log = logger.createLogger({ transport: consoleTransport, severity: 'info' });
  return { writeLine: (line) => log.info(line) };
}
