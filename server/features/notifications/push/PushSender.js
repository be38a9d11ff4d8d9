import { BATCH_TAG_PREFIX } from '../create.js';
import { serializeNotification } from '../history.js';
import { listBatchDeliveries, listCatchUpRows } from './deliveries.js';
import { DEVICE_TAG_PREFIX, findDevices, hashDeviceToken } from './devices.js';
import { CLOSE_CODES, readClientMessages, sendMessage } from './protocol.js';

// The app opens its socket before it posts the token to PUT /me/device.
const REGISTRATION_TIMEOUT_MS = 15_000;

/**
 * Pushes notifications to the sockets of this process. The change feed reports
 * the notifications and devices that any process writes.
 */
export class PushSender {
  #services;
  #log;
  #connectionsByTokenHash = new Map();

  constructor(services, log) {
    this.#services = services;
    this.#log = log;
    services.feed.on('change', tag => this.#handleChange(tag));
    services.feed.on('reset', () => this.#requestReconnects());
  }

  acceptSocket(socket) {
    const registrationTimer = setTimeout(
      () => socket.close(CLOSE_CODES.unregistered),
      REGISTRATION_TIMEOUT_MS,
    );
    socket.on('close', () => clearTimeout(registrationTimer));
    readClientMessages(socket, token =>
      this.#addConnection({
        socket,
        registrationTimer,
        tokenHash: hashDeviceToken(token),
        isReady: false,
        lastCheck: Promise.resolve(),
      }),
    );
  }

  #addConnection(connection) {
    const { socket, tokenHash } = connection;
    const connections = this.#connectionsByTokenHash;
    connections.get(tokenHash)?.socket.close(CLOSE_CODES.replaced);
    connections.set(tokenHash, connection);
    socket.on('close', () => {
      if (connections.get(tokenHash) === connection) {
        connections.delete(tokenHash);
      }
    });
    this.#enqueueDeviceCheck(tokenHash);
  }

  #handleChange(tag) {
    if (tag.startsWith(DEVICE_TAG_PREFIX)) {
      this.#enqueueDeviceCheck(tag.slice(DEVICE_TAG_PREFIX.length));
    } else if (tag.startsWith(BATCH_TAG_PREFIX)) {
      this.#pushBatch(tag.slice(BATCH_TAG_PREFIX.length)).catch(err => {
        this.#log.error({ err }, 'push failed');
        this.#requestReconnects();
      });
    }
  }

  // Checks run in order, so that an older result never overrides a newer one.
  #enqueueDeviceCheck(tokenHash) {
    const connection = this.#connectionsByTokenHash.get(tokenHash);
    if (connection) {
      connection.lastCheck = connection.lastCheck
        .then(() => this.#checkDevice(connection))
        .catch(err => {
          this.#log.error({ err }, 'device check failed');
          connection.socket.close(CLOSE_CODES.retry);
        });
    }
  }

  async #checkDevice(connection) {
    const { db, clock } = this.#services;
    const [device] = await findDevices(db, [connection.tokenHash]);
    if (!device && connection.isReady) {
      connection.socket.close(CLOSE_CODES.unregistered);
    } else if (device && !connection.isReady) {
      connection.isReady = true;
      clearTimeout(connection.registrationTimer);
      const rows = await listCatchUpRows(db, device, clock.now());
      rows.forEach(row => this.#pushRow(device, row));
      sendMessage(connection.socket, { type: 'ready' });
    }
  }

  async #pushBatch(batchId) {
    const tokenHashes = [...this.#connectionsByTokenHash.keys()];
    if (tokenHashes.length > 0) {
      const { db } = this.#services;
      const deliveries = await listBatchDeliveries(db, batchId, tokenHashes);
      deliveries.forEach(({ device, row }) => this.#pushRow(device, row));
    }
  }

  #pushRow(device, row) {
    const connection = this.#connectionsByTokenHash.get(device.token_hash);
    if (connection) {
      const { area } = this.#services;
      sendMessage(connection.socket, {
        type: 'notification',
        notification: serializeNotification(row, device.language, area),
      });
    }
  }

  /** Closes every socket. Each client then reconnects and catches up. */
  #requestReconnects() {
    this.#connectionsByTokenHash.forEach(({ socket }) =>
      socket.close(CLOSE_CODES.retry),
    );
  }
}
