import {LABELS, PHRASES, REQUEST_LEXICON} from '@sotto/content/guide';
import {MUSIC_TRACKS} from '@sotto/content/music';
import {THEMES} from '@sotto/content/themes';

import {compilePatterns} from '../../../text/words';
import {addPhrase, fillTemplate, selectVariant} from '../phrasing';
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
import {setPrompt} from './prompts';
import {proposeSession} from './proposals';
import {startTechnique} from './techniques';

const ANOTHER = compilePatterns(REQUEST_LEXICON.another);
const ADVICE = compilePatterns(REQUEST_LEXICON.advice);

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

export function offerSession(turn: Turn, choices: SessionChoices = {}): void {
  const {state} = turn;
  Object.assign(state.sessionChoices, choices);
  if (!hasIssue(state.topic)) {
    addPhrase(turn, PHRASES.sessionTopicQuestion);
    setPrompt(turn, 'sessionTopic');
    return;
  }
  const isAdjustment =
    state.proposal !== null &&
    state.topic.isConcluded &&
    Object.keys(choices).length > 0;
  proposeSession(
    turn,
    isAdjustment ? PHRASES.adjustedOffer : PHRASES.requestedOffer,
  );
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
  } else if (
    request?.kind === 'technique' ||
    (hasIssue(state.topic) &&
      (message.answer?.clauses.length ?? 0) <= 1 &&
      ADVICE.test(cleanedText))
  ) {
    startTechnique(turn);
  } else if (
    request?.kind === 'mantra' ||
    (state.prompt === 'mantra' && ANOTHER.test(cleanedText))
  ) {
    offerMantra(turn);
  } else {
    return false;
  }
  return true;
}
