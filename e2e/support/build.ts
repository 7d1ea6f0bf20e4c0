import { buildConsole } from '../../dev/run/programs';
import { exportWebApp } from '../../dev/world/webApp';

export default async function build() {
  await Promise.all([exportWebApp(), buildConsole()]);
}
