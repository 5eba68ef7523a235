import { useRouter } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';

import { FormListItem } from '@/components/forms/form-list-item';
import { MembershipNotice } from '@/components/team/membership-notice';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SectionHeading } from '@/components/ui/section-heading';
import { useLatestDraft } from '@/hooks/forms/use-latest-draft';
import { useSessionStore } from '@/stores/session-store';

import { HomeBanner } from './home-banner';
import { HomeTiles } from './home-tiles';

export function HomeScreen() {
  const { t } = useTranslation(['home', 'auth']);
  const router = useRouter();
  const needsSignIn = useSessionStore((state) => state.needsSignIn);
  const latestDraft = useLatestDraft();

  return (
    <Screen header={<HomeBanner />}>
      {needsSignIn ? (
        <Notice
          tone="warning"
          message={t('auth:signInAgainMessage')}
          action={{ label: t('auth:signInAgain'), onPress: () => router.navigate('/sign-in') }}
        />
      ) : null}
      <MembershipNotice />
      <HomeTiles />
      {latestDraft ? (
        <>
          <SectionHeading title={t('continue')} />
          <FormListItem form={latestDraft} />
        </>
      ) : null}
      <SectionHeading title={t('lists')} />
      <ListGroup>
        <ListRow
          icon={Building}
          label={t('worksites')}
          onPress={() => router.navigate('/worksites')}
        />
        <ListRow
          icon={MapPin}
          label={t('waypoints')}
          onPress={() => router.navigate('/waypoints')}
        />
        <ListRow icon={Route} label={t('tracks')} onPress={() => router.navigate('/tracks')} />
      </ListGroup>
    </Screen>
  );
}
