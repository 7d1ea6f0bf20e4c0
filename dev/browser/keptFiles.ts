import type { KeptFiles } from '../../src/services/device';

// Cache storage is shared between tabs, so each tab names a cache of its own.
const cacheName = sessionStorage.getItem('keptFiles') ?? crypto.randomUUID();
sessionStorage.setItem('keptFiles', cacheName);

const addresses = new Map<string, string>();
const keyOf = (name: string) => `/kept/${encodeURIComponent(name)}`;

async function save(name: string, url: string, headers?: Record<string, string>) {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`The download was answered with status ${response.status}.`);
  const whole = new Response(await response.blob());
  await (await caches.open(cacheName)).put(keyOf(name), whole);
  addresses.delete(name);
}

const read = async (name: string) => (await caches.match(keyOf(name), { cacheName }))?.blob();

export const keptFiles: KeptFiles = {
  keep: save,
  download: save,
  async uriOf(name) {
    const file = await read(name);
    if (!file) return null;
    const address = addresses.get(name) ?? URL.createObjectURL(file);
    addresses.set(name, address);
    return address;
  },
  async appendTo(form, field, name) {
    const file = await read(name);
    if (!file) throw new Error('The photo is no longer kept.');
    form.append(field, file, 'photo.jpg');
  },
  async remove(name) {
    await (await caches.open(cacheName)).delete(keyOf(name));
  },
  async removeAll() {
    await caches.delete(cacheName);
  },
};
