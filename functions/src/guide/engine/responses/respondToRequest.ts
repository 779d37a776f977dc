import {LABELS, PHRASES} from '@sotto/content/guide';

import {addPhrase, fillTemplate} from '../phrasing';
import type {RequestTopic} from '../reading/UserMessage';
import {isStage} from '../state';
import {
  addThemeEvidence,
  closeStages,
  hasIssue,
  listTopicThemes,
  namesTheme,
  resetTopic,
} from '../topic';
import type {Turn} from '../Turn';
import {repeatQuestion} from './advanceDialogue';
import {offerMantra} from './offerMantra';
import {offerSession} from './offerSession';
import {answerSideQuestion} from './respondToQuestion';
import {startTechnique} from './techniques';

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
    // Once the user has told a goal, "for the dressing room" says when they will listen.
    if (state.topic.goal === null && state.topic.goalQuote === null) {
      state.topic.issue = describeSubject(subject) ?? state.topic.issue;
    }
    return;
  }
  resetTopic(state);
  addThemeEvidence(state.topic, 'issue', themeScores);
  closeStages(state.topic, 'issue');
  state.topic.goal = goal;
  state.topic.issue = goal === null ? describeSubject(subject) : null;
}

export function respondToRequest(turn: Turn): boolean {
  const {request, safety} = turn.message;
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
  if (
    request.wishId === 'omission' &&
    request.topic === null &&
    isStage(turn.state.prompt)
  ) {
    // In mid-story, "don't tell me to relax" asks for no session.
    addPhrase(turn, PHRASES.notedOmission);
    repeatQuestion(turn);
  } else if (request.kind === 'session') {
    offerSession(turn, request.choices);
  } else if (request.kind === 'technique') {
    startTechnique(turn);
  } else {
    offerMantra(turn);
  }
  return true;
}
