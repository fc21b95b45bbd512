export { NewComplaintScreen as default } from '@/components/complaints/NewComplaintScreen';
