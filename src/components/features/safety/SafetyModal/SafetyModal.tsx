import type {SafetyResult} from '@sotto/domain/safety';
import {type ReactElement, useState} from 'react';
import {Keyboard, Modal} from 'react-native';

import {sizes} from '../../../../theme';
import {Screen, ScreenHeader} from '../../../layout';
import {
  createSheetQueue,
  SheetQueueContext,
} from '../../../modals/BottomSheet/sheetQueue';
import {useSheetPresentation} from '../../../modals/BottomSheet/useSheetPresentation';
import {AppText, Button, Card, Icon} from '../../../ui';
import {StatusHero} from '../../app/StatusHero';
import {CrisisLines} from '../CrisisLines';
import {SAFETY_ARTWORK} from '../safetyArtwork';
import {SAFETY_MESSAGES} from './safetyMessages';

interface SafetyModalProps {
  /** Null and the `allow` verdict show nothing. */
  result: SafetyResult | null;
  /** The line that caused the verdict, when several were screened. */
  lineText?: string;
  /** Names `lineText`, as in "Line 4". */
  lineLabel?: string;
  onEdit: () => void;
  /** Offered for the `confirm` verdict only. */
  onContinue: () => void;
}

/** The full-screen refusal or check-in. */
export function SafetyModal({
  result,
  lineText,
  lineLabel = 'You wrote',
  onEdit,
  onContinue,
}: SafetyModalProps): ReactElement | null {
  const isVisible = result !== null && result.verdict !== 'allow';
  const isPresented = useSheetPresentation(isVisible);
  const [nestedQueue] = useState(createSheetQueue);
  if (!isVisible || !isPresented) {
    return null;
  }

  const messages = SAFETY_MESSAGES[result.safetyCategory];
  const {title, body, continueLabel} = messages[result.verdict];
  const footer = (
    <>
      {continueLabel && <Button label={continueLabel} onPress={onContinue} />}
      <Button
        label="Change my words"
        variant={continueLabel ? 'quiet' : 'primary'}
        isSmall={Boolean(continueLabel)}
        onPress={onEdit}
      />
    </>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onShow={Keyboard.dismiss}
      onRequestClose={onEdit}>
      <SheetQueueContext value={nestedQueue}>
        <Screen
          artwork={SAFETY_ARTWORK}
          header={<ScreenHeader backVariant="close" onBack={onEdit} />}
          footer={footer}>
          <StatusHero
            title={title}
            message={body}
            size={messages.hasCrisisLines || lineText ? 'small' : 'large'}>
            <Icon name={messages.icon} size={sizes.iconExtraLarge} />
          </StatusHero>
          {messages.hasCrisisLines && <CrisisLines />}
          {lineText ? (
            <Card gap="xs">
              <AppText variant="overline" color="textSecondary">
                {lineLabel}
              </AppText>
              <AppText>{lineText}</AppText>
            </Card>
          ) : null}
        </Screen>
      </SheetQueueContext>
    </Modal>
  );
}
