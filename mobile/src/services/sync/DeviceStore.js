const CHUNK_LENGTH = 400_000;

/** One user's queue and records on the device. Each action has a key of its own, so nothing else can take it down. */
export class DeviceStore {
  constructor(storage, userId) {
    this.storage = storage;
    this.queuePrefix = `queue/${userId}/`;
    this.recordsPrefix = `records/${userId}/`;
  }

  async #keys(prefix) {
    return (await this.storage.keys()).filter((key) => key.startsWith(prefix));
  }

  async queueKeys() {
    return (await this.#keys(this.queuePrefix)).map((key) => key.slice(this.queuePrefix.length));
  }

  async readActions(keys) {
    const texts = await this.storage.read(keys.map((key) => this.queuePrefix + key));
    return texts.filter(Boolean).map((text) => JSON.parse(text));
  }

  saveActions(entries) {
    return this.storage.write(entries.map((entry) => [this.queuePrefix + entry.key, JSON.stringify(entry)]));
  }

  removeActions(entries) {
    return this.storage.remove(entries.map((entry) => this.queuePrefix + entry.key));
  }

  /** Null when there are none or they cannot be read: they are only a copy of the server's. */
  async readRecords() {
    try {
      const keys = (await this.#keys(this.recordsPrefix)).sort();
      return JSON.parse((await this.storage.read(keys)).join('').trimEnd());
    } catch {
      return null;
    }
  }

  /** In pieces, as Android refuses large values, and only up to a size that leaves the queue its room. */
  async saveRecords(snapshot) {
    const text = JSON.stringify(snapshot);
    if (text.length > this.storage.recordsLimit) return this.removeRecords();
    // Pieces that are no longer needed are emptied in the same write.
    const pieces = new Map((await this.#keys(this.recordsPrefix)).map((key) => [key, ' ']));
    for (let index = 0; index * CHUNK_LENGTH < text.length; index++) {
      const piece = text.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH);
      pieces.set(this.recordsPrefix + String(index).padStart(4, '0'), piece);
    }
    return this.storage.write([...pieces]);
  }

  async removeRecords() {
    return this.storage.remove(await this.#keys(this.recordsPrefix));
  }
}
