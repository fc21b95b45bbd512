export * from './forecastWindow';
export * from './segments';
