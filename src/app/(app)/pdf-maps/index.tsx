export { PdfMapListScreen as default } from '@/components/pdf-maps/pdf-map-list-screen';
