import { LRUCache } from 'lru-cache';
import { toMs } from '@civar/domain/areaTime';

const MAX_BYTES = 64 * 1024 * 1024;
const ENTRY_OVERHEAD_BYTES = 1024;
const MAX_REMEMBERED_TAGS = 20_000;

/** Handed to each build, which says through it what would outdate its result. */
class Scope {
  tags = new Set();
  expiresAt = Infinity;
  #cache;

  constructor(cache, now, revision) {
    this.#cache = cache;
    this.now = now;
    this.revision = revision;
  }

  /** Tags are those of the `announce_change` trigger: 'places', 'places.id:…'. */
  dependsOn(...tags) {
    tags.forEach(tag => this.tags.add(tag));
  }

  /** The result is wrong from this instant on. Null means never. */
  until(instant) {
    this.expiresAt = Math.min(this.expiresAt, toMs(instant ?? Infinity));
  }

  /** A cached part. Whatever outdates the part outdates this result too. */
  async part(key, build) {
    const { value, scope } = await this.#cache.load(key, build);
    scope.tags.forEach(tag => this.tags.add(tag));
    this.until(scope.expiresAt);
    return value;
  }
}

/** The one bounded store of ready-made public replies and their parts. */
export class Cache {
  #entries = new LRUCache({
    maxSize: MAX_BYTES,
    sizeCalculation: ({ value }, key) =>
      ENTRY_OVERHEAD_BYTES +
      key.length +
      (value?.byteLength ?? JSON.stringify(value).length),
  });
  #building = new Map();
  #changedAt = new Map();
  #revision = 0;
  #resetAt = 0;
  #feed;
  #clock;

  constructor(feed, clock) {
    this.#feed = feed;
    this.#clock = clock;
    feed.on('reset', () => this.#reset());
    feed.on('change', tag => {
      this.#changedAt.set(tag, ++this.#revision);
      if (this.#changedAt.size > MAX_REMEMBERED_TAGS) {
        this.#reset();
      }
    });
  }

  /** The entry under `key`, if it is still right. */
  peek(key) {
    const entry = this.#entries.get(key);
    return entry && this.#isRight(entry.scope) ? entry : undefined;
  }

  /** Gives `{value, scope}`. Callers that miss together share one build. */
  async load(key, build) {
    // Changes heard after this call began need not be in its result.
    const revision = this.#revision;
    let entry = this.peek(key);
    while (!entry && this.#feed.inTouch && this.#building.has(key)) {
      const built = await this.#building.get(key).catch(() => null);
      if (!built) {
        break;
      }
      entry = this.#isRight(built.scope, revision) ? built : undefined;
    }
    return entry ?? this.#build(key, build);
  }

  /** Builds from cached parts, for a result that nobody else will ask for. */
  once(build) {
    return build(new Scope(this, this.#clock.now(), this.#revision));
  }

  #build(key, build) {
    const building = this.once(async scope => {
      const entry = { value: await build(scope), scope };
      if (this.#isRight(scope)) {
        this.#entries.set(key, entry);
      }
      return entry;
    }).finally(() => this.#building.delete(key));
    this.#building.set(key, building);
    return building;
  }

  // A build is judged by the revision at which it began, so a slow read cannot
  // put old data back after a write.
  #isRight({ now, expiresAt, revision, tags }, wanted = this.#revision) {
    const time = +this.#clock.now();
    if (!this.#feed.inTouch || time < now || time >= expiresAt) {
      return false;
    }
    if (revision >= wanted) {
      return true;
    }
    for (const tag of tags) {
      if (this.#changedAt.get(tag) > revision) {
        return false;
      }
    }
    return revision >= this.#resetAt;
  }

  #reset() {
    this.#resetAt = ++this.#revision;
    this.#changedAt.clear();
    this.#entries.clear();
  }
}
