// expo-file-system's File and Directory over a temporary folder, with the refusals of the real ones.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const root = fs.mkdtempSync(path.join(os.tmpdir(), 'feed-planner-phone-'));
afterAll(() => fs.rmSync(root, { recursive: true, force: true }));

class Entry {
  path: string;

  constructor(first, ...rest) {
    this.path = path.join(first.path ?? fileURLToPath(first), ...rest);
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get name() {
    return path.basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }
  write(content) {
    fs.writeFileSync(this.path, content);
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }
  open() {
    const bytes = fs.readFileSync(this.path);
    return {
      offset: 0,
      size: bytes.length,
      readBytes(length) {
        const start = this.offset;
        this.offset = Math.min(bytes.length, start + length);
        return new Uint8Array(bytes.subarray(start, this.offset));
      },
      close() {},
    };
  }
  async copy(target, { overwrite = false } = {}) {
    if (target.exists && !overwrite) throw new Error('Destination already exists');
    fs.copyFileSync(this.path, target.path);
  }
  async move(target, options) {
    await this.copy(target, options);
    this.delete();
    this.path = target.path;
  }
}

export class Directory extends Entry {
  create({ idempotent = false, intermediates = false } = {}) {
    if (this.exists && idempotent) return;
    fs.mkdirSync(this.path, { recursive: intermediates });
  }
  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

function folder(name) {
  const directory = new Directory({ path: root }, name);
  directory.create();
  return directory;
}

export const Paths = { document: folder('document'), cache: folder('cache') };

jest.mock('expo-file-system/legacy', () => ({
  readDirectoryAsync: async (uri) =>
    require('node:fs').readdirSync(require('node:url').fileURLToPath(uri)),
}));
