export const space = { hair: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const corner = { tight: 6, control: 12, card: 16, sheet: 20, round: 999 } as const;

export const stroke = { thin: 1, bold: 2, marker: 3 } as const;

export const size = {
  touch: 48,
  /** Buttons and inputs. */
  control: 52,
  bar: 56,
  bubble: 22,
  medallion: 80,
  disc: 32,
  textArea: 128,
  iconSmall: 18,
  icon: 24,
  iconLarge: 40,
  /** The widest that a column of reading or a form grows. */
  column: 680,
  sheet: 560,
  blurb: 400,
  /** The minimum width of a grid's tile on a tablet. */
  gridTile: 240,
  page: 1200,
  sidePane: 380,
  /** The heights of a map inside a page, and of one on which the user sets a pin. */
  inlineMap: 200,
  pickerMap: 300,
  /** The minimum width of a table's column: two fit a 360-point phone, and part of a third stays visible. */
  tableColumn: 148,
  tablePhoto: 180,
  /** The width of the photo in a horizontal card. */
  sidePhoto: 112,
  /** Below this width, the button beside the search input wraps to its own line. */
  searchInput: 186,
} as const;

export const breakpoint = { tablet: 600, twoPanes: 760, typingAreaHeight: 280 } as const;

export const photoShape = 3 / 2;

export const opacity = { pressed: 0.7 } as const;

export const motion = { enterMs: 200 } as const;

/** How far the system may enlarge text that is already large, or that sits in a fixed shape. */
export const textGrowth = { large: 1.5, fixed: 1.3 } as const;

export const lettering = {
  readout: { fontSize: 34, lineHeight: 42, fontWeight: '700' },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  section: { fontSize: 19, lineHeight: 25, fontWeight: '700' },
  strong: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 25, fontWeight: '400' },
  label: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  detail: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
} as const;
