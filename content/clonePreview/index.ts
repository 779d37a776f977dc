/** The short subliminal with which a user first hears their clone. */
export const CLONE_PREVIEW = {
  script: [
    {line: 'I speak to myself with patience and care.'},
    {line: 'I am learning to trust my own voice.'},
  ],
  durationSec: 10,
};
