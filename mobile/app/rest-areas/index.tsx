export { RestAreasScreen as default } from '@/components/restAreas/RestAreasScreen';
