import type {ThemeId} from '@sotto/domain/themes';

import anger from './anger.json';
import anxiety from './anxiety.json';
import bodyImage from './body_image.json';
import boundaries from './boundaries.json';
import career from './career.json';
import concern from './circumstances/concern.json';
import decision from './circumstances/decision.json';
import creativity from './creativity.json';
import eating from './eating.json';
import energy from './energy.json';
import family from './family.json';
import findingLove from './finding_love.json';
import fitness from './fitness.json';
import focus from './focus.json';
import grief from './grief.json';
import habits from './habits.json';
import health from './health.json';
import heartbreak from './heartbreak.json';
import loneliness from './loneliness.json';
import lowMood from './low_mood.json';
import money from './money.json';
import parenting from './parenting.json';
import past from './past.json';
import performance from './performance.json';
import purpose from './purpose.json';
import relationship from './relationship.json';
import selfWorth from './self_worth.json';
import sleep from './sleep.json';
import social from './social.json';
import stress from './stress.json';
import study from './study.json';
import trust from './trust.json';
import type {ScriptText, Theme} from './themeSchema';

export type {ScriptText, Theme};

export const THEMES: Record<ThemeId, Theme> = {
  anger,
  anxiety,
  body_image: bodyImage,
  boundaries,
  career,
  creativity,
  eating,
  energy,
  family,
  finding_love: findingLove,
  fitness,
  focus,
  grief,
  habits,
  health,
  heartbreak,
  loneliness,
  low_mood: lowMood,
  money,
  parenting,
  past,
  performance,
  purpose,
  relationship,
  self_worth: selfWorth,
  sleep,
  social,
  stress,
  study,
  trust,
};

/** Text for a circumstance that a theme's own text would misread. */
export const CIRCUMSTANCES = {
  /** Worry for someone else, which is neither a family quarrel nor a bereavement. */
  concern,
  /** An open choice, on which a script must take no side. */
  decision,
} satisfies Record<string, ScriptText>;
