import {listRejectedModalities} from '../reading/readSessionChoices';
import type {Turn} from '../Turn';

/** "I don't want hypnosis" holds for the whole conversation, whatever kind of message says it. */
export function recordRejectedModalities({state, message}: Turn): void {
  const modalities = listRejectedModalities(message.cleanedText);
  state.rejectedModalities = [
    ...new Set([...state.rejectedModalities, ...modalities]),
  ];
  if (modalities.some(modality => modality === state.sessionChoices.modality)) {
    delete state.sessionChoices.modality;
  }
}
