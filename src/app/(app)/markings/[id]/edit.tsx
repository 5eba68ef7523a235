import { useLocalSearchParams } from 'expo-router';

import { MarkingEditor } from '@/components/markings/editor/marking-editor';
import { MarkingScreen } from '@/components/markings/marking-screen';
import { useMarking } from '@/hooks/use-markings';

export default function EditMarkingRoute() {
  const { id, stage } = useLocalSearchParams<{ id: string; stage?: 'exit' }>();
  const marking = useMarking(id);
  return marking?.isLocal ? (
    <MarkingEditor marking={marking} isRecordingExit={stage === 'exit'} />
  ) : (
    <MarkingScreen markingId={id} />
  );
}
