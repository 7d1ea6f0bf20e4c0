export const LIMITS = {
  messageLength: 4000,
  wishesLength: 1000,
  noteLength: 1000,
  nameLength: 120,
  bodyKilobytes: 100,
  photoMegabytes: 20,
  photoMegapixels: 60,
  /** For WebP, progressive JPEG and interlaced PNG, whose decoders buffer the whole image. */
  bufferedPhotoMegapixels: 25,
  /** Resizing buffers whole rows, so memory use grows with the length of an edge. */
  photoEdgePixels: 16_384,
  photosPerBoat: 12,
  boatCapacity: 150,
  pageSize: 100,
  searchRadiusMiles: 50,
  daysAhead: 365,
} as const;
