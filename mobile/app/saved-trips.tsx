export { SavedTripsScreen as default } from '@/components/trip/SavedTripsScreen';
