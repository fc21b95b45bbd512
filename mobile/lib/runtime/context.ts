/** Gives components access to the runtime and its adapters. */
import { createContext, use } from 'react';
import type { Adapters } from './adapters';
import type { Runtime } from './createRuntime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeProvider ancestor');
  return runtime;
}

export function useAdapters(): Adapters {
  return useRuntime().adapters;
}
