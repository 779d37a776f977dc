import type {ReactElement, ReactNode} from 'react';

import {useAudioPreview} from '../../../../hooks/playback/useAudioPreview';
import {Stack} from '../../../layout';
import {BottomSheet} from '../../../modals';
import {Notice, OptionRow} from '../../../ui';
import {PreviewButton} from '../../player/PreviewButton';

export interface PreviewOption<Id> {
  id: Id;
  name: string;
  description: string;
  /** An option without a sample has no preview button. */
  audioPath?: string;
}

interface PreviewSheetProps<Id> {
  isVisible: boolean;
  title: string;
  options: readonly PreviewOption<Id>[];
  selectedId: Id;
  /** Called after `onClose`. */
  onSelect: (id: Id) => void;
  onClose: () => void;
  /** Drawn below the options. */
  children?: ReactNode;
}

/** A choice between sounds that can each be heard first. */
export function PreviewSheet<Id>({
  isVisible,
  title,
  options,
  selectedId,
  onSelect,
  onClose,
  children,
}: PreviewSheetProps<Id>): ReactElement {
  const preview = useAudioPreview();

  function closeSheet(): void {
    preview.stopPreview();
    onClose();
  }

  function selectOption(id: Id): void {
    closeSheet();
    onSelect(id);
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      footer={
        preview.errorMessage && (
          <Notice variant="error" message={preview.errorMessage} />
        )
      }
      onClose={closeSheet}>
      <Stack role="radiogroup" gap="sm">
        {options.map(({id, name, description, audioPath}) => (
          <OptionRow
            key={name}
            title={name}
            subtitle={description}
            isSelected={id === selectedId}
            trailing={
              audioPath && (
                <PreviewButton
                  preview={preview}
                  source={{audioPath}}
                  name={name}
                />
              )
            }
            onPress={() => selectOption(id)}
          />
        ))}
      </Stack>
      {children}
    </BottomSheet>
  );
}
