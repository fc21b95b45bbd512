export { EditComplaintScreen as default } from '@/components/complaints/EditComplaintScreen';
