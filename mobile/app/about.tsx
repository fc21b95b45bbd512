export { AboutLajurScreen as default } from '@/components/more/AboutLajurScreen';
