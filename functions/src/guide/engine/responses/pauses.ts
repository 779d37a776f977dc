import {PHRASES} from '@sotto/content/guide';

import {addPhrase} from '../phrasing';
import {isStage} from '../state';
import type {Turn} from '../Turn';
import {advanceDialogue} from './advanceDialogue';
import {setPrompt} from './prompts';

export function leaveOpen(turn: Turn): void {
  const {prompt, proposal} = turn.state;
  if (isStage(prompt) || proposal !== null) {
    advanceDialogue(turn);
  } else {
    addPhrase(turn, PHRASES.closing);
    setPrompt(turn, 'open');
  }
}

/** Thanks in mid-conversation may be a way of leaving, so the pending question is not pressed. */
export function offerPause(turn: Turn): void {
  if (isStage(turn.state.prompt)) {
    addPhrase(turn, PHRASES.pause);
  } else {
    leaveOpen(turn);
  }
}

/** Feedback on a session or on the app is no reason to resume the questions. */
export function askForNextStep(turn: Turn): void {
  if (turn.state.proposal === null) {
    addPhrase(turn, PHRASES.feedbackQuestion);
    setPrompt(turn, 'open');
  } else {
    leaveOpen(turn);
  }
}
