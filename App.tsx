import type { Device } from './src/services/device';
import { Providers } from './src/shell/Providers';
import { RunningApp } from './src/shell/RunningApp';
import { Setback } from './src/shell/Setback';
import { useStartUp } from './src/shell/useStartUp';

/** The whole app. An entry point hands it the device's adapters and the server's address. */
export function App({ device, apiUrl }: { device: Device; apiUrl: string }) {
  const { status, retry } = useStartUp(device, apiUrl);
  return (
    <Providers>
      {status === 'ready' && <RunningApp />}
      {status === 'failed' && <Setback kind="startFailed" onRetry={retry} />}
    </Providers>
  );
}
