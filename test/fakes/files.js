// expo-file-system, the share sheet and the document picker over real files.
import * as fs from "node:fs";
import { basename, dirname, join } from "node:path";
import { phone } from "./phone";

class Entry {
  constructor(...parts) {
    this.uri = join(...parts).replace(/^file:/, "");
  }
  get exists() {
    return fs.existsSync(this.uri);
  }
  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

class File extends Entry {
  get size() {
    return fs.statSync(this.uri).size;
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.uri));
  }
  rename(name) {
    const target = join(dirname(this.uri), name);
    if (fs.existsSync(target)) throw new Error("The destination already exists");
    fs.renameSync(this.uri, target);
  }
  create() {
    fs.mkdirSync(dirname(this.uri), { recursive: true });
    fs.writeFileSync(this.uri, "");
  }
  open(mode) {
    const descriptor = fs.openSync(this.uri, mode);
    return {
      offset: 0,
      close: () => fs.closeSync(descriptor),
      readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      writeBytes(bytes) {
        phone.freeBytes -= bytes.length;
        if (phone.freeBytes < 0) throw new Error("No space left on device");
        fs.writeSync(descriptor, bytes);
      },
    };
  }
}

const Paths = {
  get cache() {
    return join(phone.folder, "cache");
  },
};

export const fileSystem = { File, Directory: Entry, Paths, FileMode: { ReadOnly: "r", WriteOnly: "w" } };

export const sharing = {
  shareAsync: async (uri) =>
    void phone.shared.push({ name: basename(uri), text: fs.readFileSync(uri, "utf8") }),
};

/** Its "PDF" holds what it was asked to print. */
export const print = {
  async printToFileAsync(options) {
    const file = new File(Paths.cache, "Print", "1b9d6bcd.pdf");
    file.create();
    fs.writeFileSync(file.uri, JSON.stringify(options));
    return { uri: file.uri };
  },
};

export const documentPicker = {
  async getDocumentAsync() {
    if (phone.fileToPick === null) return { canceled: true, assets: null };
    const copy = new File(Paths.cache, "DocumentPicker", "picked");
    copy.create();
    fs.writeFileSync(copy.uri, phone.fileToPick);
    return { canceled: false, assets: [{ uri: copy.uri }] };
  },
};

export function filesOnPhone(folder = phone.folder) {
  return fs
    .readdirSync(folder, { recursive: true })
    .map((name) => ({ name, path: join(folder, name) }))
    .filter(({ path }) => fs.statSync(path).isFile())
    .map(({ name, path }) => ({ name, text: fs.readFileSync(path, "latin1") }));
}
