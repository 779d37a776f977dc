import {
  createHistoryFeatures,
  recordKind,
} from '../../functions/src/guide/engine/reading/history';
import {replaceSymbols} from '../../functions/src/guide/engine/reading/messageParts';
import {historySchema} from '../../functions/src/guide/engine/state';
import {createLoader} from '../../functions/src/text/createLoader';
import {createTrainingRows, readTrainingFiles} from './readTrainingRows';
import type {TrainingRow} from './readTrainingRows';

interface LabelledMessage {
  /** The main one first. Each is a kind, or a kind and a category: "belief.fraud". */
  labels: string[];
  text: string;
}

/** A line is "label+label|message". */
function parseMessage(line: string): LabelledMessage {
  const separatorIndex = line.indexOf('|');
  return {
    labels: line.slice(0, separatorIndex).split('+'),
    text: replaceSymbols(line.slice(separatorIndex + 1)),
  };
}

/** An empty line separates two conversations. */
function readConversations(): LabelledMessage[][] {
  return readTrainingFiles('conversations')
    .flatMap(({content}) => content.split('\n\n'))
    .map(conversation => conversation.split('\n').map(parseMessage));
}

/** One row for each label of each message. */
export const loadConversationRows = createLoader(() =>
  createTrainingRows(
    readConversations()
      .flat()
      .flatMap(({labels, text}) => labels.map(label => ({label, text}))),
  ),
);

/** Each row predicts a message's kind from the kinds of the messages before it. */
export function readHistoryRows(): TrainingRow[] {
  return readConversations().flatMap(messages => {
    let history = historySchema.parse({});
    return messages.map(({labels, text}) => {
      const [kind] = labels[0].split('.');
      const features = createHistoryFeatures(history);
      history = recordKind(history, kind);
      return {label: kind, cleanedText: text, features};
    });
  });
}
