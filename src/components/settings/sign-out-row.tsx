import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ListRow } from '@/components/ui/list-row';
import { useShowRequestError } from '@/hooks/auth/use-request-error';
import { useUnsentCount } from '@/hooks/use-unsent-count';
import { useServices } from '@/stores/use-services';

export function SignOutRow() {
  const { t } = useTranslation('settings');
  const { session } = useServices();
  const showRequestError = useShowRequestError();
  const unsentCount = useUnsentCount();
  const [isConfirming, setIsConfirming] = useState(false);
  const unsentWarning = unsentCount > 0 ? `${t('signOut.unsent', { count: unsentCount })}\n\n` : '';
  return (
    <>
      <ListRow icon={LogOut} label={t('signOut.title')} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('signOut.question')}
        message={unsentWarning + t('signOut.message')}
        confirmLabel={t('signOut.title')}
        onConfirm={() => void session.signOut().catch(showRequestError)}
      />
    </>
  );
}
