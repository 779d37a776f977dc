import {isDeepStrictEqual} from 'node:util';

import {
  GENERAL_THEME,
  GUIDE_THEMES,
  LABELS,
  PHRASES,
  REQUEST_LEXICON,
} from '@sotto/content/guide';
import {MUSIC_TRACKS} from '@sotto/content/music';

import {compilePatterns} from '../../../text/words';
import {
  addPhrase,
  fillTemplate,
  type Pool,
  preferPool,
  selectVariant,
} from '../phrasing';
import type {RequestTopic} from '../reading/UserMessage';
import type {SessionChoices} from '../state';
import {
  addThemeEvidence,
  closeStages,
  findNameableTheme,
  hasIssue,
  listTopicThemes,
  namesTheme,
  resetTopic,
} from '../topic';
import type {Turn} from '../Turn';
import {setPrompt} from './prompts';
import {proposeSession} from './proposals';
import {answerSideQuestion} from './respondToQuestion';
import {startTechnique} from './techniques';

const SCRIPT_WISH = compilePatterns(REQUEST_LEXICON.scriptWishes);

export function describeSubject(subject: string | null): string | null {
  return subject && fillTemplate(LABELS.topicIntention, {topic: subject});
}

/** A request replaces the topic under discussion only when it is clearly about something else. */
function adoptTopic(
  {state}: Turn,
  {goal, subject, themeScores}: RequestTopic,
): void {
  const isSameTopic =
    hasIssue(state.topic) &&
    (!namesTheme(themeScores) ||
      listTopicThemes(state.topic).includes(themeScores[0].themeId));
  if (isSameTopic) {
    addThemeEvidence(state.topic, 'example', themeScores);
    state.topic.goal ??= goal;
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
  const {subject, themeScores = []} = turn.message.request?.topic ?? {};
  const themeId = subject
    ? themeScores[0].themeId
    : findNameableTheme(turn.state.topic);
  const {mantras, shortMantras} =
    themeId === null ? GENERAL_THEME : GUIDE_THEMES[themeId];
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
    return choices.voiceId ? PHRASES.voicedOffer : PHRASES.requestedOffer;
  }
  if (Object.keys(choices).length === 0) {
    if (message.kind === 'adjustment') {
      return PHRASES.adjustmentHelp;
    }
    const {goal, subject} = message.request?.topic ?? {};
    return goal || subject ? PHRASES.rewordedOffer : PHRASES.repeatedOffer;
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
  const hasTopic = hasIssue(state.topic) || state.proposal !== null;
  if (!hasTopic && state.prompt !== 'sessionTopic') {
    addPhrase(turn, PHRASES.sessionTopicQuestion);
    setPrompt(turn, 'sessionTopic');
    return;
  }
  proposeSession(
    turn,
    hasTopic ? selectOfferPool(turn, choices) : PHRASES.generalOffer,
  );
  if (choices.musicId !== undefined) {
    const track = MUSIC_TRACKS.find(({id}) => id === choices.musicId);
    addPhrase(turn, track ? PHRASES.musicChange : PHRASES.musicRemoval, {
      music: track?.name ?? '',
    });
  }
}

/** The guide sets a session's subject, and the user edits its lines. */
function respondToScriptWish(turn: Turn, choices: SessionChoices): void {
  const {proposal, prompt, topic} = turn.state;
  const awaitsSession =
    proposal === null && (hasIssue(topic) || prompt === 'sessionTopic');
  if (Object.keys(choices).length > 0 || awaitsSession) {
    offerSession(turn, choices);
  }
  addPhrase(turn, PHRASES.scriptWish);
}

export function respondToRequest(turn: Turn): boolean {
  const {request, safety, kind, cleanedText} = turn.message;
  if (request === null) {
    return false;
  }
  if (request.topic !== null) {
    const isAllowed = safety.verdict === 'allow';
    adoptTopic(
      turn,
      isAllowed ? request.topic : {...request.topic, goal: null, subject: null},
    );
  }
  answerSideQuestion(turn);
  if (kind === 'scriptWish') {
    respondToScriptWish(turn, request.choices);
  } else if (request.kind === 'session') {
    offerSession(turn, request.choices);
    if (turn.state.proposal !== null && SCRIPT_WISH.test(cleanedText)) {
      addPhrase(turn, PHRASES.scriptWish);
    }
  } else if (request.kind === 'technique') {
    startTechnique(turn);
  } else {
    offerMantra(turn);
  }
  return true;
}
