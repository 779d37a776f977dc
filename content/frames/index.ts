import type {Passage, TappingRounds} from '../stages';
import absentPerson from './slots/absentPerson.json';
import activity from './slots/activity.json';
import area from './slots/area.json';
import challenge from './slots/challenge.json';
import child from './slots/child.json';
import event from './slots/event.json';
import feeling from './slots/feeling.json';
import goal from './slots/goal.json';
import habit from './slots/habit.json';
import lostPerson from './slots/lostPerson.json';
import mood from './slots/mood.json';
import person from './slots/person.json';
import project from './slots/project.json';
import quality from './slots/quality.json';
import situation from './slots/situation.json';
import state from './slots/state.json';
import temptation from './slots/temptation.json';
import topic from './slots/topic.json';

export {default as LINKING_FRAMES} from './linking.json';

/** Authored text in which {slot} stands for one phrase of the user. */
export interface SlotFrames {
  /** Second person. */
  acknowledgements: string[];
  titles: string[];
  /** Empty for a slot type that names a problem. */
  affirmations: string[];
  /** Second person, for meditation and hypnosis. */
  passages: Passage[];
  tapping: TappingRounds & {setups: string[]};
}

/** In order of how well a slot of each type stands for the whole intention. */
const FRAMES_BY_TYPE = {
  /** A verb phrase that can be affirmed: "speak up in meetings". */
  goal,
  /** A verb phrase that names a problem: "get over my fear of flying". */
  challenge,
  /** A gerund phrase to leave behind: "checking my phone". */
  habit,
  /** Someone who has died: "my dad". */
  lostPerson,
  /** "my interview" */
  event,
  /** "my thesis" */
  project,
  /** Someone whom the user may not see again: "my ex". */
  absentPerson,
  /** "my sister" */
  person,
  /** A child in the user's care: "my toddler". */
  child,
  /** "sugar" */
  temptation,
  /** "driving" */
  activity,
  /** A welcome adjective: "confident". */
  state,
  /** A part of life: "my marriage". */
  area,
  /** A prepositional phrase: "at work". */
  situation,
  /** A welcome noun: "patience". */
  quality,
  /** Any other noun phrase: "my bills". */
  topic,
  /** An unwelcome noun: "anxiety". */
  feeling,
  /** An unwelcome adjective: "anxious". */
  mood,
};

export type SlotType = keyof typeof FRAMES_BY_TYPE;

export const FRAMES: Record<SlotType, SlotFrames> = FRAMES_BY_TYPE;
