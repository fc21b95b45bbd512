export { RoadDetailScreen as default } from '@/components/roads/RoadDetailScreen';
