import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import Siren from 'lucide-react-native/icons/siren';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import type { CurrentMembership } from '@/api/generated/schema';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { RecordRow } from '@/components/ui/record-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useMembership } from '@/hooks/auth/use-membership';
import { useShowRequestError } from '@/hooks/auth/use-request-error';
import { useServices } from '@/stores/use-services';

import { MemberList, MembershipBadge } from './member-list';
import { MembershipNotice } from './membership-notice';

export function TeamScreen() {
  const { t } = useTranslation('team');
  const router = useRouter();
  const membership = useMembership();
  const isApproved = membership?.state === 'approved';

  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      {membership ? (
        <Card>
          <RecordRow
            leading={<IconTile icon={Users} />}
            title={membership.team.name}
            trailing={<MembershipBadge state={membership.state} />}
          />
        </Card>
      ) : null}
      <MembershipNotice />
      {isApproved ? <MembershipDetails membership={membership} /> : null}
      {isApproved && membership.role === 'teamAdmin' ? <MemberList /> : null}
      {isApproved || membership?.state === 'pending' ? (
        <ListGroup>
          <ListRow
            icon={ArrowLeftRight}
            label={t('joinAnother')}
            onPress={() => router.navigate('/join-team')}
          />
        </ListGroup>
      ) : null}
    </Screen>
  );
}

function MembershipDetails({ membership }: { membership: CurrentMembership }) {
  const { t } = useTranslation('team');
  return (
    <ListGroup>
      <ListRow
        icon={Siren}
        label={t('currentIncident')}
        value={membership.team.currentIncident.name}
      />
      <ListRow icon={UserRound} label={t('yourRole')} value={t(`roles.${membership.role}`)} />
      {membership.role === 'member' ? (
        <AdminRequestRow isRequested={membership.adminRequestedAt !== null} />
      ) : null}
    </ListGroup>
  );
}

function AdminRequestRow({ isRequested }: { isRequested: boolean }) {
  const { t } = useTranslation('team');
  const { session } = useServices();
  const showRequestError = useShowRequestError();
  const request = useMutation({ mutationFn: session.requestAdminRole, onError: showRequestError });
  return isRequested ? (
    <ListRow icon={Hourglass} label={t('adminRequested')} description={t('adminRequestedHelp')} />
  ) : (
    <ListRow
      icon={ShieldPlus}
      label={t('requestAdmin')}
      description={t('requestAdminHelp')}
      onPress={request.isPending ? undefined : request.mutate}
    />
  );
}
