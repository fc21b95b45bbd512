/** A process entry like the service's own, but without the back office, which needs a build. */
import { runServer } from '../../service/src/lifecycle';

await runServer();
