export { RecordTrackScreen as default } from '@/components/tracks/record-track-screen';
