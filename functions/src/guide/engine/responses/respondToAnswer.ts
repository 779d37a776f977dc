import {ANSWER_LEXICON, PHRASES, REPLY_LEXICON} from '@sotto/content/guide';

import {compilePatterns, splitWords} from '../../../text/words';
import {addPhrase, isPoolUnused} from '../phrasing';
import {type Answer, hasPersonalCue} from '../reading/readAnswer';
import {findSubject} from '../reading/reflections';
import {isStage, type Stage, type Topic} from '../state';
import {
  findCertainTheme,
  hasIssue,
  listTopicThemes,
  resetTopic,
} from '../topic';
import type {Turn} from '../Turn';
import {acknowledgeAnswer} from './acknowledgeAnswer';
import {advanceDialogue, askQuestion} from './advanceDialogue';
import {proposeSession} from './proposals';
import {recordAnswer, selectAnsweredStage} from './recordAnswer';
import {acknowledgeRemark} from './respondToRemark';
import {describeSubject, offerSession} from './respondToRequest';

const MIN_GOOD_NEWS_PROBABILITY = {withCue: 0.1, withoutCue: 0.45};
const MIN_NEW_ISSUE_PROBABILITY = 0.5;
const MAX_VAGUE_WORD_COUNT = 3;
const MAX_SHARED_THEME_PROBABILITY = 0.75;
const MIN_LISTED_ISSUE_COUNT = 3;

const DEATH = compilePatterns(ANSWER_LEXICON.death);
const LOST_PERSON = new RegExp(ANSWER_LEXICON.lostPerson);
const SUCCESS = compilePatterns(ANSWER_LEXICON.success);
const SETBACK = compilePatterns(ANSWER_LEXICON.setback);
const SUBJECT_CORRECTION = compilePatterns(ANSWER_LEXICON.subjectCorrection);

function isGoodNews({message}: Turn, answer: Answer): boolean {
  return (
    answer.labelProbabilities.goodNews >=
      MIN_GOOD_NEWS_PROBABILITY[
        SUCCESS.test(answer.content) ? 'withCue' : 'withoutCue'
      ] &&
    answer.feelings === null &&
    !answer.isSelfJudgment &&
    !SETBACK.test(message.cleanedText)
  );
}

function isNewTopic({state, message}: Turn, answer: Answer): boolean {
  const {topic, prompt} = state;
  const themeId = findCertainTheme(answer.themeScores);
  const isOtherTheme =
    themeId !== null && !listTopicThemes(topic).includes(themeId);
  const isIssue = answer.labelProbabilities.issue >= MIN_NEW_ISSUE_PROBABILITY;
  if (
    message.kinds.includes('newTopic') ||
    (message.kinds.includes('correction') &&
      SUBJECT_CORRECTION.test(message.cleanedText) &&
      themeId !== null &&
      themeId !== listTopicThemes(topic)[0])
  ) {
    return true;
  }
  if (topic.track === 'celebration') {
    return (
      answer.isSelfJudgment ||
      answer.feelings !== null ||
      (isIssue && SETBACK.test(message.cleanedText))
    );
  }
  return prompt === 'priority'
    ? themeId !== null
    : isIssue && isOtherTheme && !isStage(prompt) && prompt !== 'listening';
}

function selectTrack(turn: Turn, answer: Answer): Topic['track'] {
  const isAboutLoss =
    answer.themeScores[0].themeId === 'grief' ||
    (!hasIssue(turn.state.topic) && LOST_PERSON.test(answer.content));
  if (DEATH.test(answer.content) && isAboutLoss) {
    return 'grief';
  }
  return !hasIssue(turn.state.topic) && isGoodNews(turn, answer)
    ? 'celebration'
    : turn.state.topic.track;
}

function announceTrack(turn: Turn, {content}: Answer): void {
  const person = LOST_PERSON.exec(content)?.slice(1).find(Boolean);
  if (turn.state.topic.track === 'celebration') {
    addPhrase(turn, PHRASES.congratulation);
  } else {
    addPhrase(turn, person ? PHRASES.namedCondolence : PHRASES.condolence, {
      person: person ?? '',
    });
  }
}

function listsSeveralIssues({
  themeScores,
  cuedStages,
  content,
}: Answer): boolean {
  const themeCount = themeScores.filter(
    ({keywordScore}) => keywordScore >= 1,
  ).length;
  return (
    cuedStages.length === 0 &&
    themeScores[0].probability < MAX_SHARED_THEME_PROBABILITY &&
    Math.min(themeCount, content.split(/[.,] | and /).length) >=
      MIN_LISTED_ISSUE_COUNT
  );
}

/** "Not great" gives the questions nothing to be about. */
function isVagueOpening(turn: Turn, answer: Answer): boolean {
  const isBrief = splitWords(answer.content).length <= MAX_VAGUE_WORD_COUNT;
  return (
    turn.state.prompt === 'issue' &&
    isBrief &&
    !hasPersonalCue(answer) &&
    !isGoodNews(turn, answer) &&
    isPoolUnused(turn, PHRASES.elaborationQuestion)
  );
}

function askForPriority(turn: Turn): void {
  addPhrase(turn, PHRASES.severalIssues);
  addPhrase(turn, PHRASES.priorityQuestion);
  turn.state.prompt = 'priority';
}

/** Records the answer, responds to news of a death or a success, and returns the stage that was answered. */
export function absorbAnswer(turn: Turn, answer: Answer): Stage {
  const {topic} = turn.state;
  const stage = selectAnsweredStage(turn.state, answer);
  const track =
    stage === 'issue' || stage === 'example'
      ? selectTrack(turn, answer)
      : topic.track;
  turn.state.missCount = 0;
  recordAnswer(topic, answer, stage);
  if (track !== topic.track) {
    topic.track = track;
    // The date of a death or of good news is not the example that these tracks ask for.
    topic.closedStages = ['issue'];
    announceTrack(turn, answer);
  }
  return stage;
}

/** `isAcknowledged` is true when the reply already responds to the message, by answering its question. */
export function respondToAnswer(
  turn: Turn,
  answer: Answer,
  isAcknowledged: boolean,
): void {
  const {state, message} = turn;
  const {prompt} = state;
  const [kind] = message.kinds;
  // "Thanks for putting me right" before a self-judgment would read as agreement with it.
  if (
    kind in REPLY_LEXICON.remarks &&
    !answer.isSelfJudgment &&
    (kind !== 'newTopic' || hasIssue(state.topic))
  ) {
    acknowledgeRemark(turn, kind);
  }
  if (hasIssue(state.topic) && isNewTopic(turn, answer)) {
    resetTopic(state);
  }
  if (isVagueOpening(turn, answer)) {
    return askQuestion(turn, 'issue', PHRASES.elaborationQuestion);
  }
  const {topic} = state;
  const {track: previousTrack, goal: previousGoal} = topic;
  const stage = absorbAnswer(turn, answer);
  if (prompt === 'sessionTopic') {
    topic.issue ??=
      topic.goal === null ? describeSubject(findSubject(answer.clauses)) : null;
    return offerSession(turn);
  }
  if (
    prompt === 'issue' &&
    topic.track === 'pattern' &&
    listsSeveralIssues(answer)
  ) {
    return askForPriority(turn);
  }
  if (!isAcknowledged && topic.track === previousTrack) {
    acknowledgeAnswer(turn, answer, stage);
  }
  if (
    topic.isConcluded &&
    state.proposal !== null &&
    topic.goal !== previousGoal
  ) {
    proposeSession(turn, PHRASES.rewordedOffer);
  } else {
    advanceDialogue(turn);
  }
}
