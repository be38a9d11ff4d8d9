import { EventEmitter } from 'node:events';
import { openConnection } from './database.js';

const HEARTBEAT_MS = 300;
const MAX_STALENESS_MS = 1000;
const QUERY_TIMEOUT_MS = 2000;

/**
 * Listens for the `announce_change` trigger's notifications. Emits `change`
 * with each tag, and `reset` after a reconnect, when some may have been missed.
 */
export class ChangeFeed extends EventEmitter {
  #url;
  #client = null;
  #confirmedAt = -Infinity;
  #timer;
  #heartbeat;
  #lastQuery = Promise.resolve();
  #queuedQueries = new Map();

  constructor(databaseUrl) {
    super();
    this.#url = databaseUrl;
  }

  /** True if every change older than MAX_STALENESS_MS has been received. */
  get isCurrent() {
    return performance.now() - this.#confirmedAt < MAX_STALENESS_MS;
  }

  async start() {
    await this.#sendHeartbeat();
    this.#timer = setInterval(() => this.#sendHeartbeat(), HEARTBEAT_MS);
  }

  async stop() {
    clearInterval(this.#timer);
    await this.#heartbeat;
    await this.#lastQuery;
    await this.#disconnect(this.#client);
  }

  /**
   * Resolves after all committed changes are received, or the connection fails.
   * Notifications arrive in commit order, so this one marks the end of the
   * queue.
   */
  flushChanges() {
    return this.#enqueueQuery("NOTIFY changes, ''");
  }

  #sendHeartbeat() {
    this.#heartbeat ??= (
      this.#client ? this.#enqueueQuery('SELECT') : this.#listen()
    ).finally(() => {
      this.#heartbeat = null;
    });
    return this.#heartbeat;
  }

  async #listen() {
    const client = await openConnection(this.#url, {
      query_timeout: QUERY_TIMEOUT_MS,
    }).catch(() => null);
    try {
      await client.query('LISTEN changes');
    } catch {
      return this.#disconnect(client);
    }
    client.on('end', () => this.#disconnect(client));
    client.on('notification', ({ payload }) => {
      if (payload) {
        this.emit('change', payload);
      }
    });
    this.emit('reset');
    this.#client = client;
    return this.flushChanges();
  }

  // A client runs one query at a time. Callers share a queued statement, but
  // not a running one, which may have started before their commit.
  #enqueueQuery(statement) {
    if (!this.#queuedQueries.has(statement)) {
      this.#lastQuery = this.#lastQuery.then(() => {
        this.#queuedQueries.delete(statement);
        return this.#runQuery(statement);
      });
      this.#queuedQueries.set(statement, this.#lastQuery);
    }
    return this.#queuedQueries.get(statement);
  }

  async #runQuery(statement) {
    const client = this.#client;
    const sentAt = performance.now();
    try {
      await client.query(statement);
      if (client === this.#client) {
        this.#confirmedAt = Math.max(this.#confirmedAt, sentAt);
      }
    } catch {
      this.#disconnect(client);
    }
  }

  #disconnect(client) {
    if (client === this.#client) {
      this.#client = null;
      this.#confirmedAt = -Infinity;
    }
    return client?.end();
  }
}
