import {FRAMES} from '@sotto/content/frames';
import type {SlotType} from '@sotto/content/frames';
import {TOPICS} from '@sotto/content/lexicon';
import type {ThemeId} from '@sotto/domain/themes';

import {listContentStems} from '../../text/contentStems';
import type {Slot} from '../../text/extractSlots';
import {isAffirmable, isAim} from '../../text/slots/slotTypes';
import {scoreKeywords} from '../../text/themeKeywords';
import {compilePatterns} from '../../text/words';

const MAX_SLOT_COUNT = 4;
const TYPE_ORDER = Object.keys(FRAMES);
/** One slot of each group matters to the user even outside the theme's vocabulary. */
const WEIGHTY_TYPE_GROUPS: SlotType[][] = [
  ['event', 'project', 'temptation', 'body'],
  ['absentPerson', 'person', 'child'],
  ['feeling', 'mood'],
];
const CARED_FOR_TYPES: SlotType[] = ['lostPerson', 'lovedOne'];
/** Their frames say more than those of a longer phrase: "my speech" within "giving a speech". */
const SPECIFIC_TYPES: SlotType[] = [...CARED_FOR_TYPES, 'event'];

/** In these themes a person whom the user mentions may be dead or out of reach. */
const ABSENCE_THEMES: ThemeId[] = ['grief', 'heartbreak', 'past', 'loneliness'];
/** Elsewhere, "coffee" or "my phone" is seldom something that the user wants less of. */
const TEMPTATION_THEMES: ThemeId[] = ['habits', 'eating', 'focus', 'money'];
const SON_OR_DAUGHTER = compilePatterns(
  TOPICS.childrenOfAnyAge.map(noun => `(?<!adult |grown )${noun}$`),
);

function adaptType({type, phrase}: Slot, themeId: ThemeId): SlotType {
  if (ABSENCE_THEMES.includes(themeId)) {
    if (type === 'person' || type === 'child') {
      return 'absentPerson';
    }
    return type === 'area' ? 'topic' : type;
  }
  const isChild =
    themeId === 'parenting' &&
    type === 'person' &&
    SON_OR_DAUGHTER.test(phrase);
  return isChild ? 'child' : type;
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

function listStatedSlots(
  slots: readonly Slot[],
  themeIds: readonly ThemeId[],
): Slot[] {
  const admitsTemptation = themeIds.some(themeId =>
    TEMPTATION_THEMES.includes(themeId),
  );
  const isInAim = ({phrase}: Slot): boolean =>
    slots.some(other => isAim(other) && other.phrase.includes(phrase));
  return slots
    .filter(({isInferred}) => !isInferred)
    .filter(
      slot => slot.type !== 'temptation' || admitsTemptation || isInAim(slot),
    )
    .map(slot => ({...slot, type: adaptType(slot, themeIds[0])}))
    .sort(
      (first, second) =>
        TYPE_ORDER.indexOf(first.type) - TYPE_ORDER.indexOf(second.type),
    )
    .filter((slot, index, sorted) => !isRedundant(slot, index, sorted));
}

function isCentral(slot: Slot, themeIds: readonly ThemeId[]): boolean {
  return (
    isAim(slot) ||
    slot.isCause === true ||
    CARED_FOR_TYPES.includes(slot.type) ||
    (!slot.isUnlisted &&
      themeIds.some(
        themeId => scoreKeywords(slot.phrase.toLowerCase(), themeId) > 0,
      ))
  );
}

/** Lowest for the kind of slot that is likeliest to be what the user means. */
function rankSlot({type, isParaphrase, isUnlisted, isInferred}: Slot): number {
  if (isInferred) {
    return isParaphrase ? 3 : 1;
  }
  return isUnlisted || type === 'situation' ? 2 : 0;
}

function findFallback(slots: readonly Slot[]): Slot[] {
  return slots
    .filter(isAffirmable)
    .sort((first, second) => rankSlot(first) - rankSlot(second))
    .slice(0, 1);
}

/** Keeps the slots that the intention is about, most relevant first, and drops passing mentions. */
export function selectSlots(
  slots: readonly Slot[],
  ...themeIds: ThemeId[]
): Slot[] {
  const statedSlots = listStatedSlots(slots, themeIds);
  const centralSlots = statedSlots.filter(slot => isCentral(slot, themeIds));
  const otherSlots = statedSlots.filter(slot => !centralSlots.includes(slot));
  const findOther = (types: SlotType[]): Slot[] =>
    centralSlots.some(({type}) => types.includes(type))
      ? []
      : otherSlots.filter(({type}) => types.includes(type)).slice(0, 1);
  const selectedSlots = [
    ...centralSlots,
    ...WEIGHTY_TYPE_GROUPS.flatMap(findOther),
  ]
    // In "my mom told me that my dad is ill", only one of them is the concern.
    .filter(
      ({type}) =>
        !['person', 'absentPerson'].includes(type) ||
        !statedSlots.some(other => CARED_FOR_TYPES.includes(other.type)),
    )
    .slice(0, MAX_SLOT_COUNT);
  const affirmableSlots = selectedSlots.filter(isAffirmable);
  const hasUnaffirmableAim =
    selectedSlots.some(isAim) && !centralSlots.some(isAffirmable);
  if (
    !hasUnaffirmableAim &&
    affirmableSlots.some(({type}) => type !== 'situation')
  ) {
    return selectedSlots;
  }
  // The slots say what or where the trouble is, and an inferred goal adds what would be better.
  const inferredSlots = slots.filter(({isInferred}) => isInferred);
  const candidates =
    affirmableSlots.length > 0
      ? inferredSlots.filter(({type}) => type === 'goal')
      : [...otherSlots, ...inferredSlots];
  return [...selectedSlots, ...findFallback(candidates)];
}
