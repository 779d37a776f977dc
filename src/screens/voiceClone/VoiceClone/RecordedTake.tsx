import type {ReactElement} from 'react';

import {PreviewButton} from '../../../components/features/player/PreviewButton';
import {Row} from '../../../components/layout';
import {
  AppText,
  Button,
  Card,
  ErrorNotice,
  useAnnouncement,
} from '../../../components/ui';
import {useAudioPreview} from '../../../hooks/playback/useAudioPreview';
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
      <ErrorNotice message={preview.errorMessage} />
      <Card padding="md">
        <Row gap="md" align="center" isWrapping>
          <PreviewButton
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
