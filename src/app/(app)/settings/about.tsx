import { AboutScreen } from '@/components/settings/about-screen';

export default function AboutRoute() {
  return <AboutScreen />;
}
