export { NotFoundNotice as default } from '@/components/layout/NotFoundNotice';
