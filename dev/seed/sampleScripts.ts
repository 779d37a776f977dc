import {
  type Modality,
  type ScriptLine,
  TAP_POINT_LABELS,
  TAP_POINTS,
} from '@sotto/domain/scripts';

const GOAL = 'speak up in meetings';

function createStage(stage: string, lines: string[]): ScriptLine[] {
  return lines.map(line => ({
    line,
    stage,
    userPhrases: line.includes(GOAL) ? [GOAL] : [],
  }));
}

function createTappingRound(stage: string, phrase: string): ScriptLine[] {
  return TAP_POINTS.slice(1).map(tapPoint => ({
    line: `${TAP_POINT_LABELS[tapPoint]}. ${phrase}`,
    stage,
    tapPoint,
  }));
}

export const SAMPLE_INTENTION = `I want to ${GOAL}.`;

/** Short and fixed, so that they render quickly and a test can name their lines. */
export const SAMPLE_SCRIPTS: Record<Modality, ScriptLine[]> = {
  subliminal: createStage('Affirmations', [
    'My voice belongs in every room I enter.',
    `I am learning to ${GOAL}.`,
    'I take my time with every word.',
    'What I think is worth saying.',
  ]),
  meditation: [
    ...createStage('Arriving', [
      'Let the chair take your weight.',
      'Nothing needs an answer right now.',
      'Breathe in slowly, and let the breath out run a little longer.',
    ]),
    ...createStage('Picturing it', [
      `You came here because you want to ${GOAL}.`,
      'Picture the next one. Notice where you sit, and the light in the room.',
    ]),
    ...createStage('Closing', ['When you are ready, open your eyes.']),
  ],
  hypnosis: [
    ...createStage('Induction', [
      'Listen only where it is safe to close your eyes.',
      'Each breath takes you a little further down.',
    ]),
    ...createStage('Suggestions', [
      `It grows easier to ${GOAL}.`,
      'Your words arrive one at a time, in good order.',
    ]),
    ...createStage('Return', ['One, two, three. Eyes open, and wide awake.']),
  ],
  eft: [
    ...createStage('First rating', ['Rate the worry from zero to ten.']),
    {
      line: 'Side of the hand. Even though I go quiet, I accept myself.',
      stage: 'Setup',
      tapPoint: 'side_of_hand',
    },
    ...createTappingRound('Naming it', 'This worry in my chest.'),
    ...createTappingRound('Choosing', 'I can say one true thing.'),
    ...createStage('Second rating', ['Take a breath, and rate it again.']),
  ],
};
