export { ComplaintListScreen as default } from '@/components/complaints/ComplaintListScreen';
