import { runUntilStopped } from './programs';
import { printWelcome, startServerHalf } from './serverHalf';

const server = await startServerHalf();
printWelcome(server.url);
await runUntilStopped(server);
