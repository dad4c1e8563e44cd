// An in-memory expo-file-system with the library's documented failures.
export const fileContents = new Map<string, unknown>();
export const directoryUris = new Set<string>();

export const Paths = { cache: 'file:///cache', document: 'file:///documents' };

export class File {
  uri: string;

  constructor(...segments: string[]) {
    this.uri = segments.join('/');
  }

  get exists() {
    return fileContents.has(this.uri);
  }

  get parentDirectory() {
    const uri = this.uri.slice(0, this.uri.lastIndexOf('/'));
    return { uri, create: () => directoryUris.add(uri) };
  }

  create({ overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
    fileContents.set(this.uri, '');
  }

  write(content: unknown) {
    fileContents.set(this.uri, content);
  }

  async copy(destination: File, options?: { overwrite: boolean }) {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    if (!directoryUris.has(destination.parentDirectory.uri)) throw new Error('Missing directory');
    destination.create(options);
    destination.write(fileContents.get(this.uri));
  }

  delete() {
    if (!fileContents.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }
}
