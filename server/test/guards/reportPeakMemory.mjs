// Preloaded into a server process with `--import`.
import { writeFileSync } from 'node:fs';

const SAMPLE_INTERVAL_MS = 2;

// Sampled, because on Linux `resourceUsage().maxRSS` starts from the parent process's value.
let peakBytes = 0;
setInterval(() => (peakBytes = Math.max(peakBytes, process.memoryUsage.rss())), SAMPLE_INTERVAL_MS).unref();

process.on('exit', () => writeFileSync(process.env.PEAK_MEMORY_FILE, String(peakBytes)));
