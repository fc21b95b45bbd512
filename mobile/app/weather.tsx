export { ForecastScreen as default } from '@/components/weather/ForecastScreen';
