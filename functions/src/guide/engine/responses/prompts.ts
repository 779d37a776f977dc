import {LABELS, PHRASES} from '@sotto/content/guide';

import {addPhrase} from '../phrasing';
import type {ReplyDraft} from '../Turn';

export function setPrompt(
  draft: ReplyDraft,
  prompt: keyof typeof LABELS.suggestions,
): void {
  draft.state.prompt = prompt;
  draft.attachments.suggestions = LABELS.suggestions[prompt];
}

export function askForChoice(draft: ReplyDraft): void {
  addPhrase(draft, PHRASES.choiceQuestion);
  setPrompt(draft, 'choice');
}

export function closeProposal(draft: ReplyDraft): void {
  draft.state.proposal = null;
  addPhrase(draft, PHRASES.declined);
  addPhrase(draft, PHRASES.alternativeQuestion);
  setPrompt(draft, 'alternative');
}
