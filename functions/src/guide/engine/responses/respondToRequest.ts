import {isDeepStrictEqual} from 'node:util';

import {GUIDE_THEMES, LABELS, PHRASES} from '@sotto/content/guide';
import {MUSIC_TRACKS} from '@sotto/content/music';

import {
  addPhrase,
  fillTemplate,
  type Pool,
  preferPool,
  selectVariant,
} from '../phrasing';
import type {RequestTopic} from '../reading/UserMessage';
import {isStage, type SessionChoices} from '../state';
import {
  addThemeEvidence,
  closeStages,
  findCertainTheme,
  hasIssue,
  listTopicThemes,
  resetTopic,
} from '../topic';
import type {Turn} from '../Turn';
import {repeatQuestion} from './advanceDialogue';
import {setPrompt} from './prompts';
import {proposeSession} from './proposals';
import {startTechnique} from './techniques';

export function describeSubject(subject: string | null): string | null {
  return subject && fillTemplate(LABELS.topicIntention, {topic: subject});
}

/** A request replaces the topic under discussion only when it is clearly about something else. */
function adoptTopic(
  {state, message}: Turn,
  {goal, subject}: RequestTopic,
): void {
  const {themeScores} = message;
  const themeId = findCertainTheme(themeScores);
  if (
    hasIssue(state.topic) &&
    (themeId === null || listTopicThemes(state.topic).includes(themeId))
  ) {
    state.topic.goal = goal ?? state.topic.goal;
    state.topic.issue = describeSubject(subject) ?? state.topic.issue;
    return;
  }
  resetTopic(state);
  addThemeEvidence(state.topic, 'issue', themeScores);
  closeStages(state.topic, 'issue');
  state.topic.goal = goal;
  state.topic.issue = goal === null ? describeSubject(subject) : null;
}

function offerMantra(turn: Turn): void {
  const [themeId = 'self_worth'] = listTopicThemes(turn.state.topic);
  const {mantras, shortMantras} = GUIDE_THEMES[themeId];
  // Someone who turns a mantra down usually wants a plainer one.
  const isReplacement = turn.state.prompt === 'mantra';
  const mantra = selectVariant(
    turn,
    isReplacement ? preferPool(turn, shortMantras, mantras) : mantras,
  );
  addPhrase(turn, PHRASES.mantra, {mantra: mantra.replace(/\.$/, '')});
  turn.attachments.mantra = mantra;
  setPrompt(turn, 'mantra');
}

function selectOfferPool(
  {state, message}: Turn,
  choices: SessionChoices,
): Pool {
  const {proposal, topic} = state;
  if (proposal === null) {
    return PHRASES.requestedOffer;
  }
  if (Object.keys(choices).length === 0) {
    if (message.kind === 'adjustment') {
      return PHRASES.adjustmentHelp;
    }
    return message.request?.topic
      ? PHRASES.rewordedOffer
      : PHRASES.repeatedOffer;
  }
  if (!topic.isConcluded) {
    return PHRASES.requestedOffer;
  }
  return isDeepStrictEqual(proposal, {...proposal, ...choices})
    ? PHRASES.unchangedOffer
    : PHRASES.adjustedOffer;
}

export function offerSession(turn: Turn, choices: SessionChoices = {}): void {
  const {state} = turn;
  const {discussedModality: modality} = state;
  Object.assign(state.sessionChoices, modality && {modality}, choices);
  if (!hasIssue(state.topic)) {
    addPhrase(turn, PHRASES.sessionTopicQuestion);
    setPrompt(turn, 'sessionTopic');
    return;
  }
  proposeSession(turn, selectOfferPool(turn, choices));
  if (choices.musicId !== undefined) {
    const track = MUSIC_TRACKS.find(({id}) => id === choices.musicId);
    addPhrase(turn, track ? PHRASES.musicChange : PHRASES.musicRemoval, {
      music: track?.name ?? '',
    });
  }
}

/** The guide sets a session's subject, and the user edits its lines. */
function respondToScriptWish(turn: Turn, choices: SessionChoices): void {
  const {proposal, prompt} = turn.state;
  if (Object.keys(choices).length > 0) {
    offerSession(turn, choices);
    addPhrase(turn, PHRASES.scriptWish);
  } else if (proposal === null && isStage(prompt)) {
    addPhrase(turn, PHRASES.scriptWish);
    repeatQuestion(turn);
  } else {
    addPhrase(turn, PHRASES.scriptWish);
  }
}

export function respondToRequest(turn: Turn): boolean {
  const {request, safety, kind} = turn.message;
  if (request === null) {
    return false;
  }
  if (request.topic !== null) {
    const isAllowed = safety.verdict === 'allow';
    adoptTopic(turn, isAllowed ? request.topic : {goal: null, subject: null});
  }
  if (kind === 'scriptWish') {
    respondToScriptWish(turn, request.choices);
  } else if (request.kind === 'session') {
    offerSession(turn, request.choices);
  } else if (request.kind === 'technique') {
    startTechnique(turn);
  } else {
    offerMantra(turn);
  }
  return true;
}
