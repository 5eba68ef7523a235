import { useLocalSearchParams } from 'expo-router';

import { MarkingEditor } from '@/components/markings/editor/marking-editor';

export default function NewMarkingRoute() {
  const { formId, worksiteKey } = useLocalSearchParams<{ formId?: string; worksiteKey?: string }>();
  return <MarkingEditor formId={formId} worksiteKey={worksiteKey} />;
}
