export { RouteMapScreen as default } from '@/components/map/RouteMapScreen';
