import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)));
  const found = (process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : onPath).find((path) =>
    existsSync(path),
  );
  if (found) return found;
  console.error('Chromium was not found: install it, or set CHROMIUM_PATH to its program.');
  process.exit(1);
}

export const chromiumLaunch = () => ({
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic'],
});
