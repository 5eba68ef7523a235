import { describeError } from '@manager/api/errors';
import { useSignOut } from '@manager/api/session';
import { showToast } from '@manager/components/ui/toasts';

/** Only the server can end the session, so a failure is reported: the user is still signed in. */
export function useSignOutAction(): () => void {
  const signOut = useSignOut();
  return () =>
    signOut.mutate(undefined, {
      onError: (error) => showToast(`You are still signed in. ${describeError(error)}`, 'danger'),
    });
}
