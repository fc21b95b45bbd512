export { RoadListScreen as default } from '@/components/roads/RoadListScreen';
