export { IncidentMapScreen as default } from '@/components/map/IncidentMapScreen';
