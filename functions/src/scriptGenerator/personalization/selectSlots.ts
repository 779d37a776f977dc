import {SLOT_CLASSIFIER} from '@sotto/content/classifiers';
import {FRAMES} from '@sotto/content/frames';
import type {SlotType} from '@sotto/content/frames';
import type {ThemeId} from '@sotto/domain/themes';

import {listContentStems} from '../../text/contentStems';
import type {Slot} from '../../text/extractSlots';
import {predictProbabilities} from '../../text/linearClassifier';
import {isAffirmable, isAim} from '../../text/slots/slotTypes';
import {findWholeTopic} from './findWholeTopic';
import {isPastReport} from './isPastReport';
import {listCandidates} from './listCandidates';

const MAX_SLOT_COUNT = 4;
const MIN_PROBABILITY = {
  certain: 0.92,
  inferredGoal: 0.85,
  typed: 0.8,
  tentative: 0.5,
  person: 0.3,
};
/** Below `certain`, because a long phrase is wearing in many lines. */
const WHOLE_TOPIC_PROBABILITY = 0.88;
const AUTHORED_PENALTIES = {inferred: 0.06, paraphrase: 0.3};
const TYPE_ORDER = Object.keys(FRAMES);
const PERSON_TYPES: SlotType[] = ['person', 'child', 'absentPerson'];
/** Their frames say more than those of a longer phrase: "my speech" within "giving a speech". */
const SPECIFIC_TYPES: SlotType[] = ['lostPerson', 'lovedOne', 'event'];
/** Their frames assume something about the noun, such as a conflict, which those of `topic` do not. */
const ASSUMING_TYPES: SlotType[] = ['person', 'child', 'event', 'project'];
/** Their frames assume a craving or a skill to learn, which is untrue of "my phone broke". */
const CERTAIN_ONLY_TYPES: SlotType[] = [
  'temptation',
  'activity',
  'absentPerson',
];
/** Their frames speak of something that is still to come or that keeps happening. */
const ONGOING_TYPES: SlotType[] = ['event', 'project', 'temptation'];

interface ScoredSlot extends Slot {
  /** That a script should build on the slot. */
  probability: number;
}

/** True when `other` says all that `slot` does: "my final exam" beside "my exam". */
function isCoveredBy(slot: Slot, other: Slot): boolean {
  const otherStems = listContentStems(other.phrase);
  const stems = listContentStems(slot.phrase);
  return (
    (other.type === slot.type || !(isAim(other) || isAim(slot))) &&
    (isAffirmable(other) || !isAffirmable(slot)) &&
    (other.type === slot.type || !SPECIFIC_TYPES.includes(slot.type)) &&
    stems.length > 0 &&
    stems.every(stem => otherStems.includes(stem))
  );
}

function isRedundant(
  slot: Slot,
  index: number,
  slots: readonly Slot[],
): boolean {
  return slots.some(
    (other, otherIndex) =>
      isCoveredBy(slot, other) &&
      (otherIndex < index || !isCoveredBy(other, slot)),
  );
}

function isCertain({probability}: ScoredSlot): boolean {
  return probability >= MIN_PROBABILITY.certain;
}

async function scoreSlots(
  text: string,
  themeId: ThemeId,
): Promise<ScoredSlot[]> {
  const isOver = await isPastReport(text);
  const parts = (await listCandidates(text, themeId)).map(
    ({slot, features}) => ({
      ...slot,
      type: isOver && ONGOING_TYPES.includes(slot.type) ? 'topic' : slot.type,
      probability: predictProbabilities(SLOT_CLASSIFIER, features).relevant,
    }),
  );
  const wholeTopics = (await findWholeTopic(text)).map(slot => ({
    ...slot,
    probability: WHOLE_TOPIC_PROBABILITY,
  }));
  return [...parts, ...wholeTopics];
}

function markIfTentative(slot: ScoredSlot): Slot {
  const isTypeDoubtful = CERTAIN_ONLY_TYPES.includes(slot.type)
    ? !isCertain(slot)
    : slot.probability < MIN_PROBABILITY.typed &&
      ASSUMING_TYPES.includes(slot.type);
  return {
    ...slot,
    type: isTypeDoubtful ? 'topic' : slot.type,
    isTentative: !isCertain(slot),
  };
}

function rankSlot({probability, isInferred, isParaphrase}: ScoredSlot): number {
  if (isParaphrase) {
    return probability - AUTHORED_PENALTIES.paraphrase;
  }
  return isInferred ? probability - AUTHORED_PENALTIES.inferred : probability;
}

function getMinFallbackProbability({type, isInferred}: Slot): number {
  // A doubtful situation is usually where something happened once, and no frame is neutral about it.
  if (type === 'situation') {
    return MIN_PROBABILITY.certain;
  }
  // An inferred goal that is wrong puts a wish in the user's mouth.
  if (type === 'goal' && isInferred) {
    return MIN_PROBABILITY.inferredGoal;
  }
  // What is doubtful about a person is mostly the type, and a fallback drops that.
  return PERSON_TYPES.includes(type)
    ? MIN_PROBABILITY.person
    : MIN_PROBABILITY.tentative;
}

/** The likeliest slot that can be affirmed, with the user's own words if possible. */
function findFallback(slots: readonly ScoredSlot[]): Slot[] {
  return slots
    .filter(isAffirmable)
    .filter(slot => slot.probability >= getMinFallbackProbability(slot))
    .sort((first, second) => rankSlot(second) - rankSlot(first))
    .slice(0, 1)
    .map(markIfTentative);
}

/**
 * The slots that `texts` are about, most relevant first, without passing mentions. Call it only on
 * texts that screenText allows.
 */
export async function selectSlots(
  texts: readonly string[],
  themeId: ThemeId,
): Promise<Slot[]> {
  const slots = (
    await Promise.all(texts.map(text => scoreSlots(text, themeId)))
  ).flat();
  const statedSlots = slots
    .filter(slot => isCertain(slot) && !slot.isInferred)
    .sort(
      (first, second) =>
        TYPE_ORDER.indexOf(first.type) - TYPE_ORDER.indexOf(second.type),
    )
    .filter((slot, index, sorted) => !isRedundant(slot, index, sorted))
    .slice(0, MAX_SLOT_COUNT);
  // A situation says where the trouble is, but not what would be better.
  return statedSlots.some(
    slot => isAffirmable(slot) && slot.type !== 'situation',
  )
    ? statedSlots
    : [
        ...statedSlots,
        ...findFallback(slots.filter(slot => !statedSlots.includes(slot))),
      ];
}
