import {expect, test} from 'vitest';

import {dialogueStateSchema} from './state';

const STORED_STATE = {
  prompt: 'story',
  topic: {
    track: 'pattern',
    turnCount: 3,
    askedStages: ['example', 'feeling'],
    storyQuestionCount: 1,
    closedStages: ['issue', 'example'],
    issue: 'I avoid parties.',
  },
};

test('a conversation stored with the prompt "story" resumes at the feeling', () => {
  expect(dialogueStateSchema.parse(STORED_STATE).prompt).toBe('feeling');
});

test('a topic stored without categories keeps its notes', () => {
  expect(dialogueStateSchema.parse(STORED_STATE).topic).toMatchObject({
    issue: 'I avoid parties.',
    closedStages: ['issue', 'example'],
    situationId: null,
  });
});

test('a conversation stored without a history gets an empty one', () => {
  expect(dialogueStateSchema.parse(STORED_STATE).history).toEqual({
    lastKind: null,
    lastStage: null,
    hasRequest: false,
  });
});
