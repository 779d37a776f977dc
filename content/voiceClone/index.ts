/** Shown before recording, one paragraph an item. */
export const CONSENT_PARAGRAPHS = [
  'Sotto uses three short recordings to make a likeness of your pitch and tone. It will sound synthetic, and it will not be an exact copy of your voice.',
  'Only you can use it, and only for your own subliminals.',
  'Record your own voice and nobody else’s. The first recording starts with your spoken consent.',
  'You can delete the likeness and your recordings in Settings at any time.',
];

export const SPOKEN_CONSENT =
  'This is my own voice, and I agree to let Sotto make a likeness of it.';

/** The word of SPOKEN_CONSENT that must itself be heard. */
export const CONSENT_VERB = 'agree';
/** Hearing one of these instead withholds consent. */
export const CONSENT_REFUSALS = [
  'i do not agree',
  "i don't agree",
  'i disagree',
];

/** Each takes under 20 seconds to read. Together they use every English phoneme. */
export const ENROLLMENT_PROMPTS = [
  `${SPOKEN_CONSENT} I understand that it is only for my sessions, and that I can remove it whenever I choose.`,
  'Early in the morning, a soft breeze moves through the garden. Birds call from the hedge, and the path shines after the rain. It is a pleasure to stand here and watch the yellow light arrive.',
  'I breathe out slowly and let my shoulders drop. I enjoy good food, warm laughter and a quiet hour with a book. Each day brings a fresh chance to think, to grow and to be kind.',
];
