import type {ArtworkSource, Benefit} from '../../../ui';

interface LockedFeature {
  artwork: ArtworkSource;
  title: string;
  benefits: Benefit[];
}

export const LOCKED_FEATURES = {
  create: {
    artwork: {modality: 'eft', seed: 'create', scene: 'lake'},
    title: 'Sessions in your own words',
    benefits: [
      {icon: 'feather', text: 'Written from what you tell us'},
      {icon: 'pencil', text: 'Every line is yours to edit'},
      {icon: 'headphones', text: 'Voiced over music you choose'},
    ],
  },
  guide: {
    artwork: {modality: 'hypnosis', seed: 'guide', scene: 'lake'},
    title: 'Talk it through',
    benefits: [
      {icon: 'message-circle', text: 'Trace a pattern to its start'},
      {icon: 'wind', text: 'Learn a technique or a mantra'},
      {icon: 'audio-lines', text: 'Turn a talk into a session'},
    ],
  },
  library: {
    artwork: {modality: 'meditation', seed: 'library', scene: 'aurora'},
    title: 'Open the full library',
    benefits: [
      {icon: 'library', text: 'Every ready-made session'},
      {icon: 'sparkles', text: 'New ones each month'},
      {icon: 'download', text: 'Downloads that play offline'},
    ],
  },
  program: {
    artwork: {modality: 'eft', seed: 'program', scene: 'ridges'},
    title: 'Ninety days, one focus',
    benefits: [
      {icon: 'route', text: 'A path built around your focus'},
      {icon: 'book-open', text: 'One short practice a day'},
      {icon: 'headphones', text: 'A personal session each week'},
    ],
  },
  clone: {
    artwork: {modality: 'subliminal', seed: 'clone', scene: 'pines'},
    title: 'A voice closer to yours',
    benefits: [
      {icon: 'audio-lines', text: 'A likeness of your pitch and tone'},
      {icon: 'mic', text: 'Made from three recordings'},
      {icon: 'lock', text: 'For your own subliminals only'},
    ],
  },
  journal: {
    artwork: {modality: 'hypnosis', seed: 'journal', scene: 'pines'},
    title: 'One question an evening',
    benefits: [
      {icon: 'moon-star', text: 'A prompt to close the day'},
      {icon: 'flame', text: 'Counts toward your streak'},
      {icon: 'notebook-pen', text: 'Still yours if membership ends'},
    ],
  },
  capsules: {
    artwork: {modality: 'subliminal', seed: 'capsules', scene: 'dunes'},
    title: 'Letters to your future self',
    benefits: [
      {icon: 'hourglass', text: 'Sealed for up to ten years'},
      {icon: 'shield-check', text: 'Stored encrypted'},
      {icon: 'mail', text: 'Delivered, member or not'},
    ],
  },
} satisfies Record<string, LockedFeature>;
