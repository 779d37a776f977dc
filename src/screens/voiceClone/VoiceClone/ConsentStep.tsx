import {CONSENT_PARAGRAPHS} from '@sotto/content/voiceClone';
import type {ReactElement} from 'react';

import {StatusHero} from '../../../components/features/app/StatusHero';
import {Row} from '../../../components/layout';
import {
  AppText,
  Button,
  Card,
  Icon,
  type IconName,
} from '../../../components/ui';
import {usePermission} from '../../../hooks/usePermission';
import {sizes} from '../../../theme';
import {CloneScreen} from './CloneScreen';
import {MicrophoneDenied} from './MicrophoneDenied';
import {styles} from './styles';

/** In the order of CONSENT_PARAGRAPHS. */
const PARAGRAPH_ICONS: IconName[] = ['audio-lines', 'lock', 'user', 'trash'];

export function ConsentStep({onAgree}: {onAgree: () => void}): ReactElement {
  const microphone = usePermission('microphone');

  async function handleAgree(): Promise<void> {
    if ((await microphone.requestPermission()) === 'granted') {
      onAgree();
    }
  }

  return (
    <CloneScreen
      footer={
        microphone.status === 'denied' ? (
          <MicrophoneDenied />
        ) : (
          <Button label="Agree and continue" onPress={handleAgree} />
        )
      }>
      <StatusHero title="A voice closer to yours" size="small">
        <Icon name="mic" size={sizes.iconExtraLarge} />
      </StatusHero>
      <Card gap="lg">
        {CONSENT_PARAGRAPHS.map((paragraph, index) => (
          <Row key={paragraph} gap="md" align="flex-start">
            <Icon name={PARAGRAPH_ICONS[index]} color="accent" />
            <AppText variant="bodySmall" style={styles.fill}>
              {paragraph}
            </AppText>
          </Row>
        ))}
      </Card>
    </CloneScreen>
  );
}
