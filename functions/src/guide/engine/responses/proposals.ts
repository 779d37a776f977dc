import {GENERAL_THEME, LABELS, PHRASES} from '@sotto/content/guide';
import {THEMES} from '@sotto/content/themes';
import {calculateSessionCost} from '@sotto/domain/credits';
import type {Proposal} from '@sotto/domain/guide';
import {DEFAULT_MUSIC_ID} from '@sotto/domain/music';
import {
  getLengthLimits,
  type MeditationStyle,
  type Modality,
  modalitySchema,
} from '@sotto/domain/scripts';
import type {ThemeId} from '@sotto/domain/themes';
import {DEFAULT_VOICE_ID, VOICE_NAMES} from '@sotto/domain/voices';

import {capitalizeText} from '../../../text/words';
import {addPhrase, fillTemplate, type Pool, selectVariant} from '../phrasing';
import type {DialogueState} from '../state';
import {hasDeicticPronoun, selectSessionTheme} from '../topic';
import type {Turn} from '../Turn';
import {createIntention, getDefaults, mayAssumeGoal} from './createIntention';
import {setPrompt} from './prompts';

const DEFAULT_LENGTHS_MIN: Record<Modality, number> = {
  subliminal: 20,
  meditation: 10,
  hypnosis: 15,
  eft: 10,
};
const MAX_GOAL_TITLE_LENGTH = 40;
/** The modalities that can have each style that a user can ask for. */
const STYLE_MODALITIES: Partial<Record<MeditationStyle, Modality[]>> = {
  sleep: ['meditation', 'hypnosis'],
  visualization: ['meditation'],
};
/** These are spoken with a leading vowel, so they take "an". */
const VOWEL_LENGTHS_MIN = [8, 11, 18];

function selectTitle(turn: Turn, themeId: ThemeId): string {
  const {topic, proposal} = turn.state;
  if (
    topic.goal !== null &&
    topic.goal.length <= MAX_GOAL_TITLE_LENGTH &&
    !hasDeicticPronoun(topic.goal)
  ) {
    return capitalizeText(topic.goal);
  }
  if (proposal?.themeId === themeId) {
    return proposal.title;
  }
  return selectVariant(
    turn,
    mayAssumeGoal(topic) ? THEMES[themeId].titles : GENERAL_THEME.titles,
  );
}

/** The user's choice, else the first of the theme's and the general ones that they have not ruled out. */
function selectModality(
  {sessionChoices: {modality, style}, rejectedModalities}: DialogueState,
  themeModality: Modality,
): Modality {
  const candidates: Modality[] = [themeModality, 'meditation', 'hypnosis'];
  const suitsStyle = (candidate: Modality): boolean =>
    style === undefined || supportsStyle(candidate, style);
  return (
    modality ??
    candidates.find(
      candidate =>
        suitsStyle(candidate) && !rejectedModalities.includes(candidate),
    ) ??
    'subliminal'
  );
}

function supportsStyle(modality: Modality, style: MeditationStyle): boolean {
  return STYLE_MODALITIES[style]?.includes(modality) ?? false;
}

function createProposal(turn: Turn): Proposal {
  const {topic, proposal} = turn.state;
  const {style, ...sessionChoices} = turn.state.sessionChoices;
  const themeId = selectSessionTheme(topic);
  const modality = selectModality(
    turn.state,
    modalitySchema.parse(getDefaults(topic).modality),
  );
  const {min, max} = getLengthLimits(modality);
  const lengthMin = Math.min(
    max,
    Math.max(
      min,
      sessionChoices.lengthMin ??
        proposal?.lengthMin ??
        DEFAULT_LENGTHS_MIN[modality],
    ),
  );
  return {
    voiceId: DEFAULT_VOICE_ID,
    musicId: DEFAULT_MUSIC_ID,
    ...sessionChoices,
    ...(style && supportsStyle(modality, style) && {style}),
    title: selectTitle(turn, themeId),
    intention: createIntention(topic),
    themeId,
    modality,
    lengthMin,
    creditCost: calculateSessionCost(lengthMin),
  };
}

/** "a 10-minute tapping session" */
function describeSession({modality, lengthMin}: Proposal): string {
  const article = VOWEL_LENGTHS_MIN.includes(lengthMin) ? 'an' : 'a';
  return `${article} ${fillTemplate(LABELS.sessions[modality], {length: lengthMin})}`;
}

export function describeProposal(
  turn: Turn,
  proposal: Proposal,
  pool: Pool,
): void {
  const {creditCost, voiceId} = proposal;
  addPhrase(turn, pool, {
    session: describeSession(proposal),
    voice: VOICE_NAMES[voiceId],
    cost: fillTemplate(LABELS.credits[creditCost === 1 ? 'one' : 'other'], {
      count: creditCost,
    }),
  });
}

/** Attaches a proposal for the current topic and choices, introduced by a phrase of `pool`. */
export function proposeSession(turn: Turn, pool: Pool): void {
  const {state} = turn;
  const proposal = createProposal(turn);
  const {lengthMin = proposal.lengthMin} = state.sessionChoices;
  if (lengthMin === proposal.lengthMin) {
    describeProposal(turn, proposal, pool);
  } else {
    addPhrase(turn, PHRASES.lengthLimit, {
      ...getLengthLimits(proposal.modality),
      session: describeSession(proposal),
    });
    state.sessionChoices.lengthMin = proposal.lengthMin;
  }
  state.proposal = proposal;
  state.discussedModality = null;
  state.topic.isConcluded = true;
  turn.attachments.proposal = proposal;
  setPrompt(turn, 'offer');
}
