import {isDeepStrictEqual} from 'node:util';

import {LABELS, PHRASES, REQUEST_LEXICON} from '@sotto/content/guide';
import {MUSIC_TRACKS} from '@sotto/content/music';
import {THEMES} from '@sotto/content/themes';

import {compilePatterns} from '../../../text/words';
import {addPhrase, fillTemplate, type Pool, selectVariant} from '../phrasing';
import type {RequestTopic} from '../reading/readRequest';
import type {SessionChoices} from '../state';
import {
  addThemeEvidence,
  closeStages,
  findCertainTheme,
  hasIssue,
  listTopicThemes,
  resetTopic,
} from '../topic';
import type {Turn} from '../Turn';
import {giveAdvice} from './giveAdvice';
import {setPrompt} from './prompts';
import {proposeSession} from './proposals';
import {startTechnique} from './techniques';

const ANOTHER = compilePatterns(REQUEST_LEXICON.another);
const APPROVAL = compilePatterns(REQUEST_LEXICON.approval);
const HOW_TO = compilePatterns(REQUEST_LEXICON.howTo);

export function describeSubject(subject: string | null): string | null {
  return subject && fillTemplate(LABELS.topicIntention, {topic: subject});
}

/** A request replaces the topic under discussion only when it is clearly about something else. */
function adoptTopic(
  {state}: Turn,
  {themeScores, goal, subject}: RequestTopic,
): void {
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
  const mantra = selectVariant(turn, THEMES[themeId].mantras);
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
    return message.request?.topic
      ? PHRASES.rewordedOffer
      : PHRASES.requestedOffer;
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
  Object.assign(state.sessionChoices, choices);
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

export function respondToRequest(turn: Turn): boolean {
  const {state, message} = turn;
  const {request, cleanedText} = message;
  if (request?.topic) {
    const isAllowed = message.safety.verdict === 'allow';
    adoptTopic(
      turn,
      isAllowed ? request.topic : {...request.topic, goal: null, subject: null},
    );
  }
  if (request?.kind === 'session') {
    offerSession(turn, request.choices);
  } else if (request?.kind === 'technique') {
    startTechnique(turn);
  } else if (
    request?.kind === 'advice' ||
    (hasIssue(state.topic) &&
      (message.answer?.clauses.length ?? 0) <= 1 &&
      HOW_TO.test(cleanedText))
  ) {
    giveAdvice(turn);
  } else if (
    request?.kind === 'mantra' ||
    (state.prompt === 'mantra' && ANOTHER.test(cleanedText))
  ) {
    offerMantra(turn);
  } else if (state.prompt === 'mantra' && APPROVAL.test(cleanedText)) {
    addPhrase(turn, PHRASES.mantraAccepted);
    setPrompt(turn, 'open');
  } else {
    return false;
  }
  return true;
}
