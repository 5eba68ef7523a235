import { JoinTeamScreen } from '@/components/team/join-team-screen';

export default function JoinTeamRoute() {
  return <JoinTeamScreen />;
}
