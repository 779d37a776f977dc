import type {ReactElement} from 'react';

import {Row} from '../../../components/layout';
import {
  AppText,
  Button,
  Card,
  Notice,
  useAnnouncement,
} from '../../../components/ui';
import {useAudioPreview} from '../../../hooks/playback/useAudioPreview';
import {PlaybackButton} from './PlaybackButton';
import {styles} from './styles';

interface RecordedTakeProps {
  uri: string;
  onRetake: () => void;
}

export function RecordedTake({uri, onRetake}: RecordedTakeProps): ReactElement {
  const preview = useAudioPreview();
  useAnnouncement('Recorded');
  return (
    <>
      {preview.errorMessage && (
        <Notice variant="error" message={preview.errorMessage} />
      )}
      <Card padding="md">
        <Row gap="md" align="center" isWrapping>
          <PlaybackButton
            preview={preview}
            source={{uri}}
            name="your recording"
            size="large"
          />
          <AppText variant="label" style={styles.grow}>
            Recorded
          </AppText>
          <Button label="Retake" variant="tonal" isSmall onPress={onRetake} />
        </Row>
      </Card>
    </>
  );
}
