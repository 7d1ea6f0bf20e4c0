/** Runs like the system's clock, from wherever it was last put. */
export function movableClock(start?: string) {
  let offsetMs = start ? Date.parse(start) - Date.now() : 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance: (ms: number) => void (offsetMs += ms),
    moveTo: (instant: string | Date) => void (offsetMs = new Date(instant).getTime() - Date.now()),
  };
}
