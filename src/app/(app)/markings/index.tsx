import { MarkingListScreen } from '@/components/markings/marking-list-screen';

export default function MarkingsRoute() {
  return <MarkingListScreen />;
}
