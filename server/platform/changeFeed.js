import { EventEmitter } from 'node:events';
import { connect } from './database.js';

const HEARTBEAT_MS = 300;
const TRUSTED_FOR_MS = 1000;
const ANSWER_TIMEOUT_MS = 2000;

/**
 * Hears the tags that the `announce_change` trigger sends, whoever wrote. Emits
 * `change` with each tag, and `reset` when some may have been missed.
 */
export class ChangeFeed extends EventEmitter {
  #url;
  #client = null;
  #heardAt = -Infinity;
  #timer;
  #beating;

  constructor(databaseUrl) {
    super();
    this.#url = databaseUrl;
  }

  /** Whether every change older than a second has been heard. */
  get inTouch() {
    return performance.now() - this.#heardAt < TRUSTED_FOR_MS;
  }

  async start() {
    await this.#beat();
    this.#timer = setInterval(() => this.#beat(), HEARTBEAT_MS);
  }

  async stop() {
    clearInterval(this.#timer);
    await this.#beating;
    await this.#drop(this.#client);
  }

  /**
   * Resolves once all that is committed has been heard, or touch is lost.
   * Notifications come in commit order, so our own marks the end of the queue.
   */
  catchUp() {
    return this.#ask("NOTIFY changes, ''");
  }

  #beat() {
    this.#beating ??= (
      this.#client ? this.#ask('SELECT') : this.#listen()
    ).finally(() => {
      this.#beating = null;
    });
    return this.#beating;
  }

  async #listen() {
    const client = await connect(this.#url, {
      query_timeout: ANSWER_TIMEOUT_MS,
    }).catch(() => null);
    try {
      await client.query('LISTEN changes');
    } catch {
      return this.#drop(client);
    }
    client.on('end', () => this.#drop(client));
    client.on('notification', ({ payload }) => {
      if (payload) {
        this.emit('change', payload);
      }
    });
    this.emit('reset');
    this.#client = client;
    return this.catchUp();
  }

  async #ask(statement) {
    const client = this.#client;
    const askedAt = performance.now();
    try {
      await client.query(statement);
      if (client === this.#client) {
        this.#heardAt = Math.max(this.#heardAt, askedAt);
      }
    } catch {
      this.#drop(client);
    }
  }

  #drop(client) {
    if (client === this.#client) {
      this.#client = null;
      this.#heardAt = -Infinity;
    }
    return client?.end();
  }
}
