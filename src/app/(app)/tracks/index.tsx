export { TrackListScreen as default } from '@/components/tracks/track-list-screen';
