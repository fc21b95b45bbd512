/** Formats a temperature in whole degrees Celsius. */
export function formatTemperature(tempC: number): string {
  return `${Math.round(tempC)}°`;
}
