// The part of expo-file-system that the app uses, in memory.

/** File contents by URI. */
export const files = new Map();

export const Paths = { cache: 'file:///cache' };

const joinUri = (segments) => segments.map((segment) => segment.uri ?? segment).join('/');

export class Directory {
  static existingUris = new Set();

  constructor(...segments) {
    this.uri = joinUri(segments);
  }

  get exists() {
    return Directory.existingUris.has(this.uri);
  }

  create({ idempotent }) {
    if (this.exists && !idempotent) throw new Error(`Directory already exists: ${this.uri}`);
    Directory.existingUris.add(this.uri);
  }

  delete() {
    if (!this.exists) throw new Error(`Directory does not exist: ${this.uri}`);
    Directory.existingUris.delete(this.uri);
    for (const uri of files.keys()) {
      if (uri.startsWith(`${this.uri}/`)) files.delete(uri);
    }
  }
}

export class File {
  constructor(...segments) {
    this.uri = joinUri(segments);
  }

  create({ overwrite }) {
    if (files.has(this.uri) && !overwrite) throw new Error(`File already exists: ${this.uri}`);
    files.set(this.uri, '');
  }

  write(text) {
    files.set(this.uri, text);
  }

  async bytes() {
    return new Uint8Array(files.get(this.uri));
  }

  async move(destination, options) {
    destination.create(options);
    destination.write(files.get(this.uri));
    this.delete();
    this.uri = destination.uri;
  }

  delete() {
    files.delete(this.uri);
  }
}
