import { useLocalSearchParams } from 'expo-router';

import { PdfMapScreen } from '@/components/pdf-maps/pdf-map-screen';

export default function PdfMapRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PdfMapScreen key={id} pdfMapId={id} />;
}
