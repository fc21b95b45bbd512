/** The service's entry point: the public API and the back office on one port. */
import path from 'node:path';
import { backOfficeRoutes } from './backOffice';
import { runServer } from './lifecycle';

await runServer(async (server, { isDevelopment, host, port }) => {
  // This file is one level below the service directory, both as `src/main.ts` and as `dist/main.js`.
  await server.register(backOfficeRoutes, {
    directory: path.dirname(import.meta.dirname),
    isDevelopment,
    host,
    port,
  });
});
