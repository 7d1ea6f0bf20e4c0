import { z } from 'zod';

// The Content-Security-Policy forbids eval, which zod otherwise probes for when it builds the first schema.
z.config({ jitless: true });
