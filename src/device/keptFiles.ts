import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { KeptFiles } from '../services/device';

const folder = () => new Directory(Paths.document, 'kept');

/** Any name is one file inside the folder. Percent signs would not do, since a file's address decodes them. */
const fileNamed = (name: string) =>
  new File(folder(), `${name.replace(/[^a-z\d-]/gi, (character) => `_${character.charCodeAt(0)}_`)}.jpg`);

function discard(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

/** Android writes straight into its target, so a write that fails midway must be aimed at another file. */
async function replaceWhole(name: string, write: (draft: File) => Promise<unknown>) {
  folder().create({ idempotent: true });
  // In the same folder, so that signing out also takes a download that is under way.
  const draftName = `${randomUUID()}.part`;
  try {
    await write(new File(folder(), draftName));
    await new File(folder(), draftName).move(fileNamed(name), { overwrite: true });
  } finally {
    discard(new File(folder(), draftName));
  }
}

/** The file system answers at once; callers expect its failures as rejections. */
const promised = <Result>(work: () => Result) => Promise.resolve().then(work);

export const keptFiles: KeptFiles = {
  keep: (name, sourceUri) => replaceWhole(name, (draft) => new File(sourceUri).copy(draft)),
  download: (name, url, headers) =>
    replaceWhole(name, (draft) => File.downloadFileAsync(url, draft, { headers })),
  uriOf: (name) =>
    promised(() => {
      const file = fileNamed(name);
      return file.exists ? file.uri : null;
    }),
  async appendTo(form, field, name) {
    const uri = await keptFiles.uriOf(name);
    if (!uri) throw new Error('The photo is no longer kept.');
    // React Native's FormData streams a file from this description, where a browser's takes a Blob.
    form.append(field, { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
  },
  remove: (name) => promised(() => discard(fileNamed(name))),
  removeAll: () => promised(() => discard(folder())),
};
