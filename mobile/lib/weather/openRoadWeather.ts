/** Opens the forecast of a road, optionally at one of its segments. */
import { router } from 'expo-router';

export function openRoadWeather(roadId: string, segmentName?: string): void {
  const params = segmentName === undefined ? { road: roadId } : { road: roadId, segment: segmentName };
  router.push({ pathname: '/weather', params });
}
