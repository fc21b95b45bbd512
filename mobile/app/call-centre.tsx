export { CallCentreScreen as default } from '@/components/callCentre/CallCentreScreen';
