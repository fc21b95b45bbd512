/** Selects the current step and the next 24 hours from one segment's forecasts. */
import { HOUR_MS } from '../formats';
import type { Forecast } from '../schemas';

export const FORECAST_STEP_MS = 3 * HOUR_MS;
const WINDOW_STEP_COUNT = 8;
const HAZARDOUS_CONDITIONS = ['heavy_rain', 'storm', 'fog'] as const;

/** A forecast that holds from `startMs` for `FORECAST_STEP_MS`. */
export type ForecastStep = Forecast & { startMs: number };

export interface ForecastWindow {
  /** The step that covers now, else the next one. Undefined once every step is past. */
  current: ForecastStep | undefined;
  /** Up to eight steps for the 24 hours from `current`, which is the first. */
  steps: ForecastStep[];
  /** When the last known step ends; `-Infinity` without forecasts. */
  endMs: number;
  /** True when the forecast ends before the eighth step. */
  isTruncated: boolean;
}

/** Where `sortedSteps` overlap, the one that started last wins. */
function findCoveringStep(sortedSteps: readonly ForecastStep[], timeMs: number): ForecastStep | undefined {
  return sortedSteps.filter(({ startMs }) => startMs <= timeMs && timeMs < startMs + FORECAST_STEP_MS).pop();
}

export function getForecastWindow(forecasts: readonly Forecast[], nowMs: number): ForecastWindow {
  const sortedSteps = forecasts
    .map((forecast) => ({ ...forecast, startMs: Date.parse(forecast.time) }))
    .sort((left, right) => left.startMs - right.startMs);
  const endMs = (sortedSteps.at(-1)?.startMs ?? -Infinity) + FORECAST_STEP_MS;
  const current = findCoveringStep(sortedSteps, nowMs) ?? sortedSteps.find((step) => step.startMs > nowMs);
  if (!current) return { current, steps: [], endMs, isTruncated: true };

  // Sampling every three hours keeps the span at 24 hours when a source publishes hourly.
  const steps = Array.from({ length: WINDOW_STEP_COUNT }, (_, index) =>
    findCoveringStep(sortedSteps, current.startMs + index * FORECAST_STEP_MS),
  ).filter((step) => step !== undefined);
  const lastStepMs = current.startMs + (WINDOW_STEP_COUNT - 1) * FORECAST_STEP_MS;
  return { current, steps, endMs, isTruncated: endMs <= lastStepMs };
}

/** True for weather that calls for slower driving. */
export function isHazardous(
  step: ForecastStep,
): step is ForecastStep & { condition: (typeof HAZARDOUS_CONDITIONS)[number] } {
  return HAZARDOUS_CONDITIONS.some((condition) => condition === step.condition);
}
