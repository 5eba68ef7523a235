import type { CoreServices } from '@/services/core-services';

/** Call it while the entry module loads: the OS may start the app for this task alone. */
export function registerBackgroundSync(services: CoreServices): void {
  services.adapters.backgroundTask
    .registerTask(async () => {
      await services.start();
      await services.teamSync.sync();
      await services.uploadQueue.flush();
    })
    .catch((error: unknown) =>
      services.logger.logFailure('Registering the sync task failed', error),
    );
}
