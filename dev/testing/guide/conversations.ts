import {runConversation} from '../../../functions/src/guide/engine/runConversation';

export const ISSUE = 'I keep putting off my work';
export const COOPERATIVE_MESSAGES = [
  ISSUE,
  'Yesterday I tidied my desk for three hours',
  'Guilty',
  'That I will never catch up',
  'My dad used to check my homework',
  'It kept me safe from criticism',
  'I want to be someone who begins',
];
export const SESSION_REQUEST = 'make me a 10 min sleep meditation';

export async function runToLastTurn(...messages: string[]) {
  const results = await runConversation(messages);
  const {reply, safety, dialogue} = results[results.length - 1];
  return {...reply, ...safety, ...dialogue};
}

export function hasVariant(text: string, pool: string[] = []) {
  return pool.some(variant => text.includes(variant));
}
