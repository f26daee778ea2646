// The part of expo-file-system that the app uses, in memory.

/** File contents by URI. */
export const files = new Map();

export const Paths = { cache: 'file:///cache' };

export class File {
  constructor(...segments) {
    this.uri = segments.join('/');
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
