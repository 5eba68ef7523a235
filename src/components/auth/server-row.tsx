import Server from 'lucide-react-native/icons/server';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useDescribeRequestError } from '@/hooks/auth/use-request-error';
import { useSessionStore } from '@/stores/session-store';
import { useServices } from '@/stores/use-services';

const MAX_ADDRESS_LENGTH = 300;

/** Shows the server's address and opens a sheet that changes it. */
export function ServerRow() {
  const { t } = useTranslation('auth');
  const serverUrl = useSessionStore((state) => state.serverUrl);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Server}
        label={t('server.label')}
        value={serverUrl.replace('https://', '') || t('server.unset')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('server.label')}>
        <ServerForm initialAddress={serverUrl} onSaved={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

function ServerForm({ initialAddress, onSaved }: { initialAddress: string; onSaved: () => void }) {
  const { t } = useTranslation(['auth', 'common']);
  const { session } = useServices();
  const describeError = useDescribeRequestError();
  const [address, setAddress] = useState(initialAddress);
  const [error, setError] = useState<string>();

  function saveAddress() {
    session.changeServerUrl(address).then(onSaved, (cause) => setError(describeError(cause)));
  }

  return (
    <>
      <TextField
        label={t('server.title')}
        helpText={t('server.help')}
        error={error}
        value={address}
        onChangeText={setAddress}
        onSubmitEditing={saveAddress}
        placeholder="usar.example.org"
        maxLength={MAX_ADDRESS_LENGTH}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button label={t('common:save')} onPress={saveAddress} />
    </>
  );
}
