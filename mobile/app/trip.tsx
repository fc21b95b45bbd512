export { FareResultScreen as default } from '@/components/fare/FareResultScreen';
