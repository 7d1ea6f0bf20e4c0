/** A `Date` header counts whole seconds, so a smaller gap than this is only rounding and travel time. */
const NOISE_MS = 3000;

let offsetMs = 0;

export function noteServerDate(header: unknown): void {
  const gap = typeof header === 'string' ? Date.parse(header) - Date.now() : NaN;
  if (!Number.isNaN(gap)) offsetMs = Math.abs(gap) < NOISE_MS ? 0 : gap;
}

/** The time in milliseconds by the server's clock, which decides expiry and refunds. */
export const serverNow = (): number => Date.now() + offsetMs;
