import {ENROLLMENT_PROMPTS} from '@sotto/content/voiceClone';
import type {ReactElement} from 'react';

import {PreviewButton} from '../../../components/features/player/PreviewButton';
import {Stack} from '../../../components/layout';
import {ErrorNotice, MediaRow} from '../../../components/ui';
import {useAudioPreview} from '../../../hooks/playback/useAudioPreview';

const EXCERPT_WORD_COUNT = 4;

interface TakeListProps {
  uris: (string | null)[];
  refusedIndex: number | null;
  onSelectPrompt: (promptIndex: number) => void;
}

function formatExcerpt(prompt: string): string {
  return `${prompt.split(/\W+/).slice(0, EXCERPT_WORD_COUNT).join(' ')}…`;
}

export function TakeList({
  uris,
  refusedIndex,
  onSelectPrompt,
}: TakeListProps): ReactElement {
  const preview = useAudioPreview();
  return (
    <Stack gap="sm">
      <ErrorNotice message={preview.errorMessage} />
      {uris.map((uri, promptIndex) => {
        const title = `Recording ${promptIndex + 1}`;
        const isRefused = promptIndex === refusedIndex;
        return (
          <MediaRow
            key={title}
            isCard
            icon={isRefused ? 'rotate-ccw' : 'check'}
            title={title}
            subtitle={
              isRefused
                ? 'Needs a retake'
                : formatExcerpt(ENROLLMENT_PROMPTS[promptIndex])
            }
            subtitleColor={isRefused ? 'error' : 'textSecondary'}
            trailing={
              uri && (
                <PreviewButton preview={preview} source={{uri}} name={title} />
              )
            }
            onPress={() => onSelectPrompt(promptIndex)}
          />
        );
      })}
    </Stack>
  );
}
