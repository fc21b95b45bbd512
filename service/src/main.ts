/** The service's entry point: the public API and the back office, in one process and on one port. */
import path from 'node:path';
import { backOfficeProxyRoutes } from './backOfficeProxy';
import { runServer } from './lifecycle';

// This file is one level below the service directory, both as `src/main.ts` and as `dist/main.js`.
const directory = path.dirname(import.meta.dirname);

await runServer(async (server, { isDevelopment, host, port }) => {
  if (isDevelopment) {
    // There is no built worker in development, so Next compiles and hot-reloads on this thread.
    const { backOfficeRoutes } = await import('./backOffice');
    await server.register(backOfficeRoutes, { directory, isDevelopment, host, port });
  } else {
    await server.register(backOfficeProxyRoutes, { directory });
  }
});
