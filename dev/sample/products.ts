import type { ProductLook } from '../pictures/looks';

interface SampleProduct {
  category: 'urn' | 'flowers' | 'keepsake';
  name: string;
  description: string;
  priceCents: number;
  inStock: boolean;
  look: ProductLook;
}

export const PRODUCTS: SampleProduct[] = [
  {
    category: 'urn',
    name: 'Rock salt urn',
    description:
      'Turned from one block of rose-colored salt, so no two are alike. It sinks at once and dissolves within four hours. Holds the ashes of one adult. Keep it dry until the day.',
    priceCents: 28500,
    inStock: true,
    look: 'saltUrn',
  },
  {
    category: 'urn',
    name: 'Sand urn',
    description:
      'Beach sand and a plant binder, with three waves drawn around it. It rests on the water for a minute or two, then sinks and returns to sand within three days. Holds the ashes of one adult.',
    priceCents: 21900,
    inStock: true,
    look: 'sandUrn',
  },
  {
    category: 'urn',
    name: 'Paper shell urn',
    description:
      'A scallop shell molded from recycled paper, with no plastic or metal. It floats for about five minutes, long enough for a reading, and then settles. Holds the ashes of one adult.',
    priceCents: 24900,
    inStock: true,
    look: 'shellUrn',
  },
  {
    category: 'urn',
    name: 'Mulberry paper urn',
    description:
      'A soft, light envelope of handmade paper that the family can write on. It fits in a carry-on bag, floats for a few minutes and breaks down in the water. Holds the ashes of one adult.',
    priceCents: 11900,
    inStock: true,
    look: 'pillowUrn',
  },
  {
    category: 'flowers',
    name: 'Basket of rose petals',
    description:
      'Freeze-dried blush and ivory petals with no dye, enough for twelve guests to take two handfuls each. They keep for three months. The petals go in the sea and the willow basket comes home.',
    priceCents: 4800,
    inStock: true,
    look: 'rosePetals',
  },
  {
    category: 'flowers',
    name: 'Sea wreath',
    description:
      'Fresh roses and bay leaves, tied with cotton to an 18-inch vine ring. It has no wire, foam or ribbon, so all of it may go in the water. Keep it cool and use it within four days.',
    priceCents: 14500,
    inStock: true,
    look: 'wreath',
  },
  {
    category: 'flowers',
    name: 'Plumeria lei',
    description:
      'About fifty fresh blossoms on cotton thread. Cut the thread and let the flowers go one by one, since a loop can catch a turtle or a bird.',
    priceCents: 4200,
    inStock: false,
    look: 'lei',
  },
  {
    category: 'flowers',
    name: 'Twelve white roses',
    description:
      'Long stems with the thorns removed, tied with raffia, so that each guest has one to place on the water.',
    priceCents: 6400,
    inStock: true,
    look: 'roses',
  },
  {
    category: 'keepsake',
    name: 'Brass bell on a stand',
    description:
      'A four-inch ship’s bell with a cotton pull, hung in a walnut arch. Some families ring it aboard, and again at home each year on the day.',
    priceCents: 9800,
    inStock: true,
    look: 'bell',
  },
  {
    category: 'keepsake',
    name: 'Chart frame with brass marker',
    description:
      'An 11 by 14 inch walnut frame for the chart or certificate from your trip, with a small brass pin to mark the place and a plate that a jeweler can engrave.',
    priceCents: 8500,
    inStock: true,
    look: 'chart',
  },
  {
    category: 'keepsake',
    name: 'Sea glass pendant',
    description:
      'A piece of pale green glass, worn smooth by the sea and capped in sterling silver, on an 18-inch chain.',
    priceCents: 7600,
    inStock: true,
    look: 'pendant',
  },
  {
    category: 'keepsake',
    name: 'Walnut keepsake box',
    description:
      'Six inches wide and lined with felt, with a maple compass rose in the lid. It has room for a ring, a few letters or a small share of the ashes.',
    priceCents: 6800,
    inStock: true,
    look: 'keepsakeBox',
  },
];
