/** The paper and wax of a time capsule. */
export const envelopeColors = {
  sheet: '#FBF6EA',
  flap: '#F6EBD5',
  front: '#EDDFC4',
  side: '#E2D1B2',
  lining: '#4B3F8F',
  ruling: 'rgba(18, 60, 84, 0.2)',
  shadow: 'rgba(20, 16, 48, 0.22)',
  wax: '#1F6F80',
  waxEdge: '#175867',
} as const;
