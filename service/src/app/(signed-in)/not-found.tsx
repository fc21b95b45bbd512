export { NotFoundNotice as default } from '@/components/frame/NotFoundNotice';
