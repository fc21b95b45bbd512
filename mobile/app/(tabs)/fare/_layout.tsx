export { HeaderStack as default } from '@/components/navigation/HeaderStack';
