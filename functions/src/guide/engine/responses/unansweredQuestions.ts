import {PHRASES, REPLY_LEXICON, STAGE_WORDING} from '@sotto/content/guide';

import {addPhrase} from '../phrasing';
import {createKeyMatcher} from '../reading/patterns';
import {isStage} from '../state';
import {closeStages, hasIssue} from '../topic';
import type {Turn} from '../Turn';
import {
  advanceDialogue,
  askQuestion,
  concludeTopic,
  repeatQuestion,
} from './advanceDialogue';
import {easeOff, offerPracticalHelp} from './easeOff';
import {leaveOpen} from './pauses';
import {askForChoice, setPrompt} from './prompts';
import {countQuestions} from './questions';
import {offerSession} from './offerSession';

const listMentionedStages = createKeyMatcher(REPLY_LEXICON.stageMentions);

export function stopAsking(turn: Turn): void {
  const {state} = turn;
  state.missCount = 0;
  addPhrase(turn, PHRASES.fewerQuestions);
  if (hasIssue(state.topic) && !state.topic.isConcluded) {
    concludeTopic(turn);
  } else {
    askForChoice(turn);
  }
}

export function skipQuestion(turn: Turn): void {
  const {state} = turn;
  if (state.prompt === 'issue') {
    return askForChoice(turn);
  }
  if (isStage(state.prompt)) {
    closeStages(state.topic, state.prompt);
  }
  advanceDialogue(turn);
}

/** Someone who will not describe a moment or a feeling is not asked what lies beneath it. */
export function declineQuestion(turn: Turn): void {
  const {prompt, topic} = turn.state;
  if (['issue', 'example', 'feeling', 'belief'].includes(prompt)) {
    closeStages(topic, 'example', 'feeling', 'belief', 'origin');
    easeOff(turn);
  } else if (prompt === 'aspiration' || !isStage(prompt)) {
    offerPracticalHelp(turn);
  } else {
    skipQuestion(turn);
  }
}

/** An obvious answer is nearly always a feeling, whatever was asked. */
export function skipFeeling(turn: Turn): void {
  closeStages(turn.state.topic, 'feeling');
  easeOff(turn);
}

export function skipCauses(turn: Turn): void {
  closeStages(turn.state.topic, 'belief', 'origin', 'protection');
  easeOff(turn);
}

/** Asks once more in an easier form. The origin is not asked for twice, since that invites an invented memory. */
export function simplifyQuestion(turn: Turn): void {
  const {prompt, topic} = turn.state;
  if (prompt === 'choice') {
    addPhrase(turn, PHRASES.undecidedQuestion);
    setPrompt(turn, 'alternative');
  } else if (prompt === 'sessionTopic') {
    closeStages(topic, 'issue');
    offerSession(turn);
  } else if (
    isStage(prompt) &&
    STAGE_WORDING[prompt].easierQuestions.length > 0 &&
    topic.track === 'pattern' &&
    countQuestions(topic, prompt) <= 1
  ) {
    askQuestion(turn, prompt, STAGE_WORDING[prompt].easierQuestions);
  } else {
    skipQuestion(turn);
  }
}

/** A yes answers none of the questions. To the last one, it means that the user is ready for the offer. */
export function followAgreement(turn: Turn): void {
  const {prompt} = turn.state;
  if (prompt === 'aspiration') {
    skipQuestion(turn);
  } else if (isStage(prompt)) {
    simplifyQuestion(turn);
  } else {
    leaveOpen(turn);
  }
}

export function rephraseQuestion(turn: Turn): void {
  const [stage = turn.state.prompt] = listMentionedStages(
    turn.message.cleanedText,
  );
  addPhrase(
    turn,
    isStage(stage)
      ? STAGE_WORDING[stage].explanations
      : PHRASES.choiceExplanation,
  );
  repeatQuestion(turn);
}
