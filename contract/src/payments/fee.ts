interface FareSplit {
  feeCents: number;
  netCents: number;
}

/** Splits what a family paid and was not refunded: a tenth, rounded half up, is the platform's. */
export function splitFare(keptCents: number): FareSplit {
  const feeCents = Math.round(keptCents / 10);
  return { feeCents, netCents: keptCents - feeCents };
}
