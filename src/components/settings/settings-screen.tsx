import { useRouter } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapIcon from 'lucide-react-native/icons/map';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { ServerRow } from '@/components/auth/server-row';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionHeading } from '@/components/ui/section-heading';
import { joinDetails } from '@/lib/text';
import { useSessionStore } from '@/stores/session-store';
import { useSettingsStore } from '@/stores/settings-store';

import { ExportRow, HoldPhotosRow, IncidentRow, StorageRow } from './data-rows';
import { CoordinateFormatRow, LanguageRow, ThemeRow } from './display-rows';
import { SignOutRow } from './sign-out-row';
import { TeamIdRow } from './team-id-row';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const router = useRouter();
  const user = useSessionStore((state) => state.user);
  const hasIncidents = useSessionStore((state) => state.incidents.length > 0);
  const title = useSettingsStore((settings) => settings.title);

  return (
    <Screen header={<ScreenHeader title={t('title')} subtitle={user?.email} />}>
      <SectionHeading title={t('sections.field')} />
      <ListGroup>
        <ListRow
          icon={UserRound}
          label={t('profile.title')}
          description={joinDetails(user?.displayName, title)}
          onPress={() => router.navigate('/settings/profile')}
        />
        <TeamIdRow />
        {hasIncidents ? <IncidentRow /> : null}
      </ListGroup>

      <SectionHeading title={t('sections.display')} />
      <ListGroup>
        <LanguageRow />
        <ThemeRow />
        <CoordinateFormatRow />
      </ListGroup>

      <SectionHeading title={t('sections.data')} />
      <ListGroup>
        <HoldPhotosRow />
        <StorageRow />
        <ListRow
          icon={MapIcon}
          label={t('offlineMaps')}
          onPress={() => router.navigate('/offline-maps')}
        />
        <ExportRow />
      </ListGroup>

      <SectionHeading title={t('sections.account')} />
      <ListGroup>
        <ServerRow />
        <ListRow
          icon={KeyRound}
          label={t('password.title')}
          onPress={() => router.navigate('/settings/password')}
        />
        <SignOutRow />
        <ListRow
          isDestructive
          icon={Trash}
          label={t('deleteAccount.title')}
          onPress={() => router.navigate('/settings/delete-account')}
        />
      </ListGroup>

      <ListGroup>
        <ListRow
          icon={Info}
          label={t('about.title')}
          onPress={() => router.navigate('/settings/about')}
        />
      </ListGroup>
    </Screen>
  );
}
