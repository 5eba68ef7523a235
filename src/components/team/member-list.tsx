import { useQuery } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MembershipState, TeamMember } from '@/api/generated/schema';
import { Badge } from '@/components/ui/badge';
import { ListGroup } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { RecordRow } from '@/components/ui/record-row';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { useSessionStore } from '@/stores/session-store';
import { useServices } from '@/stores/use-services';

const stateStyles = {
  pending: { tone: 'warning', icon: Hourglass },
  approved: { tone: 'success', icon: Check },
  declined: { tone: 'danger', icon: Ban },
  removed: { tone: 'neutral', icon: UserMinus },
} as const;

const stateOrder = Object.keys(stateStyles);

export function MembershipBadge({ state }: { state: MembershipState }) {
  const { t } = useTranslation('team');
  return <Badge label={t(`states.${state}`)} {...stateStyles[state]} />;
}

function compareMembers(first: TeamMember, second: TeamMember): number {
  return (
    stateOrder.indexOf(first.state) - stateOrder.indexOf(second.state) ||
    first.displayName.localeCompare(second.displayName)
  );
}

function getInitials(displayName: string): string {
  const words = displayName.split(/\s+/).slice(0, 2);
  return words
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

/** An admin's read-only mirror. It shows the stored list, and refreshes it when it can. */
export function MemberList() {
  const { t } = useTranslation('team');
  const { session } = useServices();
  const members = useSessionStore((state) => state.members);
  const userId = useSessionStore((state) => state.user?.id);
  const serverUrl = useSessionStore((state) => state.serverUrl);
  const refresh = useQuery({
    queryKey: ['teamRefresh'],
    queryFn: () => session.refreshTeam().then(() => null),
  });

  return (
    <>
      <SectionHeading title={t('members')} />
      {refresh.isError ? <Notice tone="neutral" message={t('membersStale')} /> : null}
      <ListGroup>
        {[...members].sort(compareMembers).map((member) => (
          <View key={member.id} className="py-3">
            <RecordRow
              leading={
                <View
                  aria-hidden
                  className="size-11 items-center justify-center rounded-full bg-inset"
                >
                  <Text
                    variant="label"
                    color="muted"
                    allowFontScaling={false}
                    className="text-[15px]"
                  >
                    {getInitials(member.displayName)}
                  </Text>
                </View>
              }
              title={
                member.userId === userId
                  ? t('you', { name: member.displayName })
                  : member.displayName
              }
              details={[t(`roles.${member.role}`), member.adminRequestedAt && t('adminRequested')]}
              trailing={<MembershipBadge state={member.state} />}
            />
          </View>
        ))}
      </ListGroup>
      <Text variant="caption">{t('membersHelp', { address: serverUrl })}</Text>
    </>
  );
}
