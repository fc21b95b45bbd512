export { AlongRouteScreen as default } from '@/components/trip/AlongRouteScreen';
