export { RelatedAppsScreen as default } from '@/components/relatedApps/RelatedAppsScreen';
