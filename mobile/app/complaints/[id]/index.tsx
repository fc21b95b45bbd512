export { ComplaintDetailScreen as default } from '@/components/complaints/ComplaintDetailScreen';
