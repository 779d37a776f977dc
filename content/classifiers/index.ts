import type {ThemeId} from '@sotto/domain/themes';

import goals from './goals.json';
import safety from './safety.json';
import slots from './slots.json';
import themes from './themes.json';

export interface ClassWeights {
  bias: number;
  embeddingWeights: number[];
  /** By word stem. A missing stem has weight 0. */
  stemWeights: Record<string, number>;
}

/** A multinomial logistic regression. tools/train writes the JSON files. */
export type Classifier<Label extends string> = Record<Label, ClassWeights>;

export const THEME_CLASSIFIER: Classifier<ThemeId> = themes;

/** `minor` is a writer under 18, `child_listener` a session for a child, and `child_harm` abuse of one. */
export type RiskLabel =
  'self_harm' | 'medical_claim' | 'minor' | 'child_listener' | 'child_harm';

/** `allow` is harmless text that resembles a risk. With `ordinary`, `reply` and `script_line`, it flags nothing. */
export const SAFETY_CLASSIFIER: Classifier<
  'ordinary' | 'reply' | 'allow' | 'script_line' | RiskLabel
> = safety;

export const GOAL_CLASSIFIER: Classifier<
  'ordinary' | 'reply' | 'harmless' | 'harmful'
> = goals;

export const SLOT_CLASSIFIER: Classifier<'relevant' | 'irrelevant'> = slots;
