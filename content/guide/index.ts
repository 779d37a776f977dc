import type {ThemeId} from '@sotto/domain/themes';

import type {Classifier} from '../classifiers';
import replyClassifier from '../classifiers/replies.json';
import feelings from './lexicon/feelings.json';
import themes from './wording/themes.json';
import tracks from './wording/tracks.json';

// A lexicon's patterns are regular expressions over the output of cleanText.
export {default as ANSWER_LEXICON} from './lexicon/answers.json';
export {default as QUESTIONS} from './lexicon/questions.json';
export {default as REFLECTION_LEXICON} from './lexicon/reflection.json';
export {default as REPLY_LEXICON} from './lexicon/replyKinds.json';
export {default as REQUEST_LEXICON} from './lexicon/requests.json';
export {default as SITUATIONS} from './lexicon/situations.json';

// Each list of wording holds interchangeable variants.
export {default as LABELS} from './wording/labels.json';
export {default as PHRASES} from './wording/phrases.json';
export {default as REMARK_WORDING} from './wording/remarks.json';
export {default as SAFETY_WORDING} from './wording/safety.json';
export {default as SELF_JUDGMENT_WORDING} from './wording/selfJudgment.json';
export {default as STAGE_WORDING} from './wording/stages.json';
export {default as TECHNIQUES} from './wording/techniques.json';

interface GuideTheme {
  /** Completes "We talked about…". */
  subject: string;
  /** Completes "I want to…" when the user has named no goal. */
  goal: string;
  modality: string;
  techniqueIds: string[];
  openers: string[];
  exampleQuestions: string[];
  /** Replies to a request for advice. */
  tips: string[];
}

export const GUIDE_THEMES: Record<ThemeId, GuideTheme> = themes;

interface TrackWording {
  /** By stage. A stage that has none is not asked about. */
  questions: Partial<Record<string, string[]>>;
  /** These replace the stages' own acknowledgements. */
  acknowledgements?: string[];
}

export const TRACK_WORDING: Record<keyof typeof tracks, TrackWording> = tracks;

interface FeelingFamily {
  /** Maps what a user types to the words that complete "feeling…". */
  words: Partial<Record<string, string>>;
  responses: string[];
}

export const FEELING_FAMILIES: FeelingFamily[] = feelings;

export type ReplyLabel = keyof typeof replyClassifier;

export const REPLY_CLASSIFIER: Classifier<ReplyLabel> = replyClassifier;
