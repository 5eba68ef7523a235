import { PdfMapListScreen } from '@/components/pdf-maps/pdf-map-list-screen';

export default function PdfMapsRoute() {
  return <PdfMapListScreen />;
}
