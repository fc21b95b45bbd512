export { RestAreaDetailScreen as default } from '@/components/restAreas/RestAreaDetailScreen';
