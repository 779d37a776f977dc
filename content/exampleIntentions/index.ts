import type {Modality} from '@sotto/domain/scripts';

export const EXAMPLE_INTENTIONS: Record<Modality, string[]> = {
  subliminal: [
    'I want to trust myself and feel confident at work.',
    'I want to feel calm about money and save a little each month.',
    'I want to focus on my studies and finish my thesis.',
  ],
  meditation: [
    'I want to speak up in meetings without rehearsing every word.',
    'I want to fall asleep easily instead of replaying the day.',
    'I want to be more patient with my kids in the morning.',
  ],
  hypnosis: [
    'I want to stop checking my phone and read more in the evening.',
    'I want to stay calm during my job interview.',
    'I want to enjoy exercise and keep it up.',
  ],
  eft: [
    'I feel nervous about my presentation and I want to speak clearly.',
    'I feel guilty when I rest and I want to slow down.',
    'I feel angry after the argument and I want to let it go.',
  ],
};
