import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Names come from the server and never from a caller. */
export interface FileStore {
  write: (name: string, content: Buffer) => Promise<void>;
  read: (name: string) => Promise<Buffer>;
  remove: (name: string) => Promise<void>;
}

export function folderStore(folder: string): FileStore {
  // Spread over subfolders, so that none grows too large to list or back up.
  const pathOf = (name: string) => join(folder, name.slice(0, 2), name);
  return {
    write: async (name, content) => {
      await mkdir(dirname(pathOf(name)), { recursive: true });
      await writeFile(pathOf(name), content, { flush: true, mode: 0o640 });
    },
    read: (name) => readFile(pathOf(name)),
    remove: (name) => rm(pathOf(name), { force: true }),
  };
}
