/** Renders its children once the saved content, the network state and the fonts are loaded. */
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { useBundledFonts } from '@/lib/hooks/useBundledFonts';
import { LanguageProvider } from '@/lib/i18n/LanguageProvider';
import { ReferenceProvider } from '@/lib/offline/ReferenceProvider';
import type { Adapters } from './adapters';
import { RuntimeContext } from './context';
import { createRuntime } from './createRuntime';
import type { Runtime } from './createRuntime';
import { refreshConnectivity, watchDeviceState } from './watchDeviceState';

export function RuntimeProvider({
  adapters,
  children,
}: PropsWithChildren<{ adapters: Adapters }>): ReactElement | null {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const areFontsSettled = useBundledFonts();

  useEffect(() => {
    void Promise.all([createRuntime(adapters), refreshConnectivity(adapters.connectivity)]).then(
      ([createdRuntime]) => setRuntime(createdRuntime),
    );
    return watchDeviceState(adapters.connectivity);
  }, [adapters]);

  if (!runtime || !areFontsSettled) return null;
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <LanguageProvider>
          <ReferenceProvider>{children}</ReferenceProvider>
        </LanguageProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
