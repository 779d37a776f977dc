import {useState} from 'react';

import {createId} from '../services/createId';

/**
 * The returned function gives one id for each distinct `input`. The server then ignores the retry
 * of a call whose response was lost, and does not ignore the same call with other input.
 */
export function useIdempotencyKey(): (input: unknown) => string {
  const [idsByInput] = useState(() => new Map<string, string>());
  return input => {
    const inputJson = JSON.stringify(input);
    const id = idsByInput.get(inputJson) ?? createId();
    idsByInput.set(inputJson, id);
    return id;
  };
}
