import { WorksiteListScreen } from '@/components/worksites/worksite-list-screen';

export default function WorksitesRoute() {
  return <WorksiteListScreen />;
}
