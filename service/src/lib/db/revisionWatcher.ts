/** Reports the content revisions after every publish, on a dedicated LISTEN connection. */
import pg from 'pg';
import { CoalescedTask } from '../coalescedTask';
import { loadRevisions, PUBLISH_CHANNEL } from './content';
import type { ContentRevisions } from './content';
import { CONNECTION_TIMEOUT_MS } from './pool';

/** Polling detects a dead connection, reconnects, and catches up on notifications that were missed. */
const POLL_INTERVAL_MS = 1000;

interface RevisionListener {
  onRevisions: (revisions: ContentRevisions) => void;
  /** Called once when the database becomes unreachable, and once without `error` when it recovers. */
  onConnectionChange: (error?: unknown) => void;
}

export class RevisionWatcher {
  isConnected = true;
  private client: pg.Client | null = null;
  private timer: NodeJS.Timeout | undefined;
  private readonly checkTask = new CoalescedTask(() => this.checkRevisions());

  constructor(
    private readonly databaseUrl: string,
    private readonly listener: RevisionListener,
  ) {}

  async start(): Promise<void> {
    this.timer = setInterval(() => void this.checkTask.run(), POLL_INTERVAL_MS);
    await this.checkTask.run();
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    await this.checkTask.stop();
    await this.client?.end();
  }

  private async openConnection(): Promise<pg.Client> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: CONNECTION_TIMEOUT_MS,
    });
    this.client = client;
    client.on('notification', () => void this.checkTask.run());
    client.on('error', () => void this.checkTask.run());
    await client.connect();
    await client.query(`LISTEN ${PUBLISH_CHANNEL}`);
    return client;
  }

  private async checkRevisions(): Promise<void> {
    try {
      const revisions = await loadRevisions(this.client ?? (await this.openConnection()));
      if (!this.isConnected) this.listener.onConnectionChange();
      this.isConnected = true;
      this.listener.onRevisions(revisions);
    } catch (error) {
      void this.client?.end();
      this.client = null;
      if (this.isConnected) this.listener.onConnectionChange(error);
      this.isConnected = false;
    }
  }
}
