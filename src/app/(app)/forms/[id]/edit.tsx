import { useLocalSearchParams } from 'expo-router';

import { StoredFormEditor } from '@/components/forms/editor/open-editors';

export default function EditFormRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <StoredFormEditor key={id} formId={id} />;
}
