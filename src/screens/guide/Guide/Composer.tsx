import {MESSAGE_LIMITS, messageTextSchema} from '@sotto/domain/guide';
import {getValidationMessage} from '@sotto/domain/schemas';
import {type ReactElement, useState} from 'react';

import {Row} from '../../../components/layout';
import {IconButton, Notice, TextField} from '../../../components/ui';
import {useDoubleTapGuard} from '../../../hooks/useDoubleTapGuard';
import {useOpenSettings} from '../../../hooks/useOpenSettings';
import {RecordingBar} from './RecordingBar';
import {styles} from './styles';
import {TalkButton} from './TalkButton';
import {useDictation} from './useDictation';

interface ComposerProps {
  text: string;
  canSend: boolean;
  onChangeText: (text: string) => void;
  onSend: () => void;
  onDictationStart: () => void;
  onTranscript: (transcript: string) => void;
}

export function Composer({
  text,
  canSend,
  onChangeText,
  onSend,
  onDictationStart,
  onTranscript,
}: ComposerProps): ReactElement {
  const openSettings = useOpenSettings();
  const dictation = useDictation(onTranscript);
  const [isHeld, setIsHeld] = useState(false);
  const hasText = text.trim() !== '';
  const isSendVisible = useDoubleTapGuard(hasText);
  const lengthError = hasText
    ? getValidationMessage(messageTextSchema, text)
    : null;

  return (
    <>
      {dictation.errorMessage && (
        <Notice
          icon="mic-off"
          message={dictation.errorMessage}
          action={
            dictation.needsSettings
              ? {
                  label: 'Open settings',
                  onPress: openSettings,
                }
              : undefined
          }
        />
      )}
      <Row gap="sm" align={lengthError ? 'flex-start' : 'flex-end'}>
        {dictation.status === 'idle' ? (
          <TextField
            label="Message"
            placeholder="Message"
            isLabelHidden
            multiline
            minLines={1}
            maxLines={4}
            value={text}
            error={lengthError}
            maxCharacters={lengthError ? MESSAGE_LIMITS.max : undefined}
            style={styles.fill}
            onChangeText={nextText => {
              dictation.clearError();
              onChangeText(nextText);
            }}
          />
        ) : (
          <RecordingBar recording={dictation} isHeld={isHeld} />
        )}
        {isSendVisible ? (
          <IconButton
            icon="arrow-up"
            accessibilityLabel="Send"
            variant="primary"
            size="large"
            isDisabled={!canSend || !hasText || lengthError !== null}
            onPress={onSend}
          />
        ) : (
          <TalkButton
            recording={dictation}
            onStart={onDictationStart}
            onHoldChange={setIsHeld}
          />
        )}
      </Row>
    </>
  );
}
