import { FormsScreen } from '@/components/forms/list/forms-screen';

export default function FormsRoute() {
  return <FormsScreen />;
}
