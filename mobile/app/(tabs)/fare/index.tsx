export { FareTab as default } from '@/components/fare/FareTab';
