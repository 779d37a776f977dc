import eftBreath from './eft/breath.json';
import eftClose from './eft/close.json';
import eftIntroduction from './eft/introduction.json';
import eftRating from './eft/rating.json';
import eftRerating from './eft/rerating.json';
import eftRounds from './eft/rounds.json';
import eftSetup from './eft/setup.json';
import hypnosisCountdown from './hypnosis/countdown.json';
import hypnosisDeepening from './hypnosis/deepening.json';
import hypnosisInduction from './hypnosis/induction.json';
import hypnosisIntroduction from './hypnosis/introduction.json';
import hypnosisRelaxation from './hypnosis/relaxation.json';
import hypnosisReturn from './hypnosis/return.json';
import hypnosisSleepEnding from './hypnosis/sleepEnding.json';
import hypnosisSuggestion from './hypnosis/suggestion.json';
import meditationArrive from './meditation/arrive.json';
import meditationBody from './meditation/body.json';
import meditationBreath from './meditation/breath.json';
import meditationCalm from './meditation/calm.json';
import meditationClose from './meditation/close.json';
import meditationIdentity from './meditation/identity.json';
import meditationIntegrate from './meditation/integrate.json';
import meditationPractice from './meditation/practice.json';
import meditationSleep from './meditation/sleep.json';
import meditationSleepClose from './meditation/sleepClose.json';
import meditationVisualization from './meditation/visualization.json';
import type {Passage, TappingRounds} from './passageSchema';

export type {Passage, TappingRounds};
export {default as STAGE_HEADINGS} from './headings.json';
export {default as SUBLIMINAL_STAGES} from './subliminal/affirmations.json';

export const EFT_STAGES = {
  breath: eftBreath,
  close: eftClose,
  introduction: eftIntroduction,
  rating: eftRating,
  rerating: eftRerating,
  setup: eftSetup,
} satisfies Record<string, Passage[]>;

export const HYPNOSIS_STAGES = {
  countdown: hypnosisCountdown,
  deepening: hypnosisDeepening,
  induction: hypnosisInduction,
  introduction: hypnosisIntroduction,
  relaxation: hypnosisRelaxation,
  return: hypnosisReturn,
  sleepEnding: hypnosisSleepEnding,
  suggestion: hypnosisSuggestion,
} satisfies Record<string, Passage[]>;

export const MEDITATION_STAGES = {
  arrive: meditationArrive,
  body: meditationBody,
  breath: meditationBreath,
  calm: meditationCalm,
  close: meditationClose,
  identity: meditationIdentity,
  integrate: meditationIntegrate,
  practice: meditationPractice,
  sleep: meditationSleep,
  sleepClose: meditationSleepClose,
  visualization: meditationVisualization,
} satisfies Record<string, Passage[]>;

/** Rounds that fit every theme. */
export const EFT_ROUNDS: TappingRounds = eftRounds;
