import { LRUCache } from 'lru-cache';
import { toMs } from '@civar/domain/areaTime';

const MAX_BYTES = 64 * 1024 * 1024;
const ENTRY_OVERHEAD_BYTES = 1024;
const MAX_REMEMBERED_TAGS = 20_000;

/** Passed to each build function to record its invalidation conditions. */
class Scope {
  expiresAt = Infinity;
  #tags = [];
  #partScopes = [];
  #cache;

  constructor(cache, now, revision) {
    this.#cache = cache;
    this.now = now;
    this.revision = revision;
  }

  /** Tags come from the `announce_change` trigger: 'places', 'places.id:…'. */
  addTags(...tags) {
    this.#tags.push(...tags);
  }

  /** Returns true if `predicate` holds for a tag of this scope or its parts. */
  hasMatchingTag(predicate) {
    return (
      this.#tags.some(predicate) ||
      this.#partScopes.some(scope => scope.hasMatchingTag(predicate))
    );
  }

  /** Expires the result at `instant`. Null is ignored. */
  expireAt(instant) {
    this.expiresAt = Math.min(this.expiresAt, toMs(instant ?? Infinity));
  }

  /** Loads a cached sub-result and inherits its tags and expiry. */
  async loadPart(key, build) {
    const { value, scope } = await this.#cache.load(key, build);
    this.#partScopes.push(scope);
    this.expireAt(scope.expiresAt);
    return value;
  }
}

/** A size-bounded LRU cache of public responses and their sub-results. */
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

  /** Returns the entry for `key` if it is still valid. */
  peek(key) {
    const entry = this.#entries.get(key);
    if (!entry || !this.#isValid(entry.scope)) {
      return undefined;
    }
    // Its tags need not be checked again until the next change.
    entry.scope.revision = this.#revision;
    return entry;
  }

  /** Returns `{value, scope}`. Concurrent misses share one build. */
  async load(key, build) {
    // The result must include every change received before this call.
    const revision = this.#revision;
    let entry = this.peek(key);
    while (!entry && this.#feed.isCurrent && this.#building.has(key)) {
      const built = await this.#building.get(key).catch(() => null);
      if (!built) {
        break;
      }
      entry = this.#isValid(built.scope, revision) ? built : undefined;
    }
    return entry ?? this.#build(key, build);
  }

  /** Runs `build` without caching its result. Its parts are still cached. */
  buildUncached(build) {
    return build(new Scope(this, this.#clock.now(), this.#revision));
  }

  #build(key, build) {
    const buildPromise = this.buildUncached(async scope => {
      const entry = { value: await build(scope), scope };
      if (this.#isValid(scope)) {
        this.#entries.set(key, entry);
      }
      return entry;
    }).finally(() => this.#building.delete(key));
    this.#building.set(key, buildPromise);
    return buildPromise;
  }

  // Compares the revision at which the build started, so a slow read cannot
  // cache data that a later write invalidated.
  #isValid(scope, minRevision = this.#revision) {
    const { now, expiresAt, revision } = scope;
    const time = +this.#clock.now();
    if (!this.#feed.isCurrent || time < now || time >= expiresAt) {
      return false;
    }
    if (revision >= minRevision) {
      return true;
    }
    return (
      revision >= this.#resetAt &&
      !scope.hasMatchingTag(tag => this.#changedAt.get(tag) > revision)
    );
  }

  #reset() {
    this.#resetAt = ++this.#revision;
    this.#changedAt.clear();
    this.#entries.clear();
  }
}
