import {getEveningPrompt} from '@sotto/content/eveningPrompts';
import {mergeReflections} from '@sotto/domain/practice';
import type {ReactElement} from 'react';

import {EVENING_ARTWORK} from '../../../components/features/practice/practiceArtwork';
import {ScreenList} from '../../../components/layout';
import {CoverCard, IconButton} from '../../../components/ui';
import {useLocalReflections} from '../../../hooks/practice/useLocalReflections';
import {useReflectionPages} from '../../../hooks/practice/useReflectionPages';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useToday} from '../../../hooks/useToday';
import {ROUTES} from '../../../navigation/routes';
import {ListFooter, ListPlaceholder} from './ListStates';
import {ReflectionCard} from './ReflectionCard';
import {styles} from './styles';

function PromptCard(): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const openReflection = (): void => navigation.navigate(ROUTES.REFLECTION);
  return (
    <CoverCard
      artwork={EVENING_ARTWORK}
      title={getEveningPrompt(today)}
      subtitle="This evening’s reflection"
      style={styles.item}
      onPress={openReflection}
      trailing={
        <IconButton
          icon="pencil"
          variant="primary"
          accessibilityLabel="Write today’s reflection"
          onPress={openReflection}
        />
      }
    />
  );
}

export function ReflectionList(): ReactElement {
  const today = useToday();
  const pages = useReflectionPages();
  const local = useLocalReflections();
  const reflections = mergeReflections(pages.data ?? [], local.reflections);
  const isWrittenToday = reflections.some(
    ({date, programDay}) => date === today && programDay === null,
  );
  return (
    <ScreenList
      data={reflections}
      keyExtractor={reflection => reflection.id}
      renderItem={({item}) => (
        <ReflectionCard
          reflection={item}
          today={today}
          isQueued={local.queuedIds.includes(item.id)}
        />
      )}
      onEndReached={pages.loadNextPage}
      placeholder={<ListPlaceholder pages={pages} />}
      ListHeaderComponent={isWrittenToday ? null : <PromptCard />}
      ListFooterComponent={
        <ListFooter pages={pages} rowCount={reflections.length} />
      }
    />
  );
}
