/** The app's root. An entry point renders it with the adapters of its platform. */
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import type { Adapters } from '@/lib/runtime/adapters';
import { RuntimeProvider } from '@/lib/runtime/RuntimeProvider';
import '../global.css';

const routeContext = require.context('../app');

export function LajurApp({ adapters }: { adapters: Adapters }): ReactElement {
  return (
    <RuntimeProvider adapters={adapters}>
      <ExpoRoot context={routeContext} />
    </RuntimeProvider>
  );
}
