import type {Passage, TappingRounds} from '../stages';
import absentPerson from './slots/absentPerson.json';
import activity from './slots/activity.json';
import area from './slots/area.json';
import body from './slots/body.json';
import challenge from './slots/challenge.json';
import child from './slots/child.json';
import decision from './slots/decision.json';
import event from './slots/event.json';
import feeling from './slots/feeling.json';
import goal from './slots/goal.json';
import habit from './slots/habit.json';
import lostPerson from './slots/lostPerson.json';
import lovedOne from './slots/lovedOne.json';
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
  /** Second person, for meditation and hypnosis. Empty for a slot type that names a problem. */
  passages: Passage[];
  tapping: TappingRounds & {
    setups: string[];
    /** Each can end any round of its type. */
    reminders: Record<keyof TappingRounds, string>;
  };
}

/** In order of how well a slot of each type stands for the whole intention. */
const FRAMES_BY_TYPE = {
  /** A verb phrase that can be affirmed: "speak up in meetings". */
  goal,
  /** A verb phrase that names a problem: "get over my fear of flying". */
  challenge,
  /** A verb phrase that follows "whether to": "change careers". */
  decision,
  /** Someone who has died: "my dad". */
  lostPerson,
  /** Someone ill or in trouble, whom the user worries about: "my cat". */
  lovedOne,
  /** A gerund phrase to leave behind: "checking my phone". */
  habit,
  /** Something still to come: "my interview". */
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
  /** The body or a part of it: "my skin". */
  body,
  /** A part of life: "my marriage". */
  area,
  /** A place or an occasion: "at work", "when I drive". */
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
