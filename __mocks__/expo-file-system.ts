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
    const found = fs.statSync(this.path, { throwIfNoEntry: false });
    return found?.isDirectory() === this instanceof Directory;
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export const FileMode = {
  ReadWrite: 'rw',
  ReadOnly: 'r',
  WriteOnly: 'w',
  Append: 'wa',
  Truncate: 'wt',
};

/** As strict as either phone: the file must exist, and the mode must allow the call. */
class FileHandle {
  constructor(file, mode) {
    this.mode = mode;
    this.descriptor = fs.openSync(file.path, 'r+');
    if (mode === FileMode.Truncate) fs.ftruncateSync(this.descriptor);
    this.offset = mode === FileMode.Append ? this.size : 0;
  }
  get size() {
    return this.descriptor === null ? null : fs.fstatSync(this.descriptor).size;
  }
  openFor(use) {
    if (this.descriptor === null) throw new Error('file handle is closed');
    if (!this.mode.includes(use)) throw new Error(`File opened in mode ${this.mode}`);
    return this.descriptor;
  }
  readBytes(length) {
    const bytes = new Uint8Array(Math.max(0, Math.min(length, this.size - this.offset)));
    this.offset += fs.readSync(this.openFor('r'), bytes, 0, bytes.length, this.offset);
    return bytes;
  }
  writeBytes(bytes) {
    this.offset += fs.writeSync(this.openFor('w'), bytes, 0, bytes.length, this.offset);
  }
  close() {
    if (this.descriptor !== null) fs.closeSync(this.descriptor);
    this.descriptor = null;
  }
}

export class File extends Entry {
  static pickFileAsync = jest.fn(async () => ({ result: null, canceled: true }));

  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }
  create({ overwrite = false, intermediates = false } = {}) {
    if (intermediates) fs.mkdirSync(path.dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  write(content, { append = false } = {}) {
    fs.writeFileSync(this.path, content, { flag: append ? 'a' : 'w' });
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }
  open(mode = FileMode.ReadWrite) {
    return new FileHandle(this, mode);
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
  get size() {
    return this.list().reduce((sum, { size }) => sum + size, 0);
  }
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
