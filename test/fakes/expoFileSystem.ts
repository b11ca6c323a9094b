// An in-memory stand-in for the parts of expo-file-system that src/services/native/ calls.

/** Each file's bytes as Latin-1 text, by address. */
export const contentsByUri = new Map<string, string>();

export const Paths = { cache: 'file:///cache', document: 'file:///document' };
export const FileMode = { ReadOnly: 'r' };

class Entry {
  uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  get exists() {
    return this.listContainedUris().length > 0;
  }

  delete() {
    this.listContainedUris().forEach((uri) => contentsByUri.delete(uri));
  }

  protected listContainedUris() {
    return [...contentsByUri.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }
}

export class Directory extends Entry {
  create() {}

  list() {
    const names = this.listContainedUris().map((uri) => uri.slice(this.uri.length).split('/')[1]);
    return [...new Set(names)].map((name = '') => new Entry(this, name));
  }
}

export class File extends Entry {
  static downloadFileAsync = jest.fn();

  private get content() {
    return Buffer.from(contentsByUri.get(this.uri) ?? '', 'latin1');
  }

  get size() {
    return this.content.length;
  }

  async base64() {
    return this.content.toString('base64');
  }

  open() {
    return { readBytes: (length: number) => this.content.subarray(0, length), close: () => {} };
  }

  async move(destination: File) {
    contentsByUri.set(destination.uri, this.content.toString('latin1'));
    this.delete();
    this.uri = destination.uri;
  }
}
