export { LiveTab as default } from '@/components/live/LiveTab';
