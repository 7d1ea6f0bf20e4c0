export const map = {
  showing: 'Map showing %{place}',
  pin: 'Your pin',
  dropHint: 'Tap the map to place the pin.',
  moveHint: 'The pin is placed. Tap the map to move it.',
  useCenter: 'Place the pin at the center',
} as const;
