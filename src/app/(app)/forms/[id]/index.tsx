import { useLocalSearchParams } from 'expo-router';

import { FormDetailsScreen } from '@/components/forms/read/form-details-screen';

export default function FormRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <FormDetailsScreen formId={id} />;
}
