/** A short item for Reset, the Library and each live slot. */
export const STARTER_FILES = [
  'resets/cool-the-soup.txt',
  'library/kindling.txt',
  'live/the-first-move.txt',
  'live/coming-in-to-roost.txt',
];
