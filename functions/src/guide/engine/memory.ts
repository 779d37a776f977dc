import type {ThemeId} from '@sotto/domain/themes';

import type {GuideMemory, Origin} from './state';
import {findNameableTheme, listTopicThemes} from './topic';
import type {Dialogue} from './Turn';

const MAX_REMEMBERED_TOPIC_COUNT = 5;
const MAX_REMEMBERED_ORIGIN_COUNT = 30;

export function rememberTopic({conversationId, state, memory}: Dialogue): void {
  const {topic} = state;
  const note = {conversationId, themeIds: listTopicThemes(topic)};
  if (findNameableTheme(topic) !== null) {
    const otherTopics = memory.topics.filter(
      other => other.conversationId !== conversationId,
    );
    memory.topics = [note, ...otherTopics].slice(0, MAX_REMEMBERED_TOPIC_COUNT);
  }
  if (topic.origin !== null && note.themeIds.length > 0) {
    const otherOrigins = memory.origins.filter(
      other => other.themeIds[0] !== note.themeIds[0],
    );
    memory.origins = [{...note, ...topic.origin}, ...otherOrigins].slice(
      0,
      MAX_REMEMBERED_ORIGIN_COUNT,
    );
  }
}

export function findPreviousTheme({
  conversationId,
  memory,
}: Dialogue): ThemeId | undefined {
  return memory.topics.find(note => note.conversationId !== conversationId)
    ?.themeIds[0];
}

export function findRememberedOrigin({
  state,
  memory,
}: Dialogue): Origin | undefined {
  const themeIds = listTopicThemes(state.topic);
  return (
    memory.origins.find(origin => origin.themeIds[0] === themeIds[0]) ??
    memory.origins.find(
      origin =>
        origin.themeIds.includes(themeIds[0]) ||
        themeIds.includes(origin.themeIds[0]),
    )
  );
}

export function forgetConversation(
  memory: GuideMemory,
  conversationId: string,
): GuideMemory {
  const isKept = (note: {conversationId: string}): boolean =>
    note.conversationId !== conversationId;
  return {
    ...memory,
    topics: memory.topics.filter(isKept),
    origins: memory.origins.filter(isKept),
  };
}
