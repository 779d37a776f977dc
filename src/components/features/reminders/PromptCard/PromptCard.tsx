import type {ReactElement} from 'react';

import {Row} from '../../../layout';
import {
  Button,
  type ButtonAction,
  Card,
  IconCircle,
  RowText,
} from '../../../ui';

interface PromptCardProps {
  title: string;
  message: string;
  action: ButtonAction;
  isLoading?: boolean;
  onDismiss(): void;
}

/** Explains a reminder before the system asks for permission. */
export function PromptCard({
  title,
  message,
  action,
  isLoading,
  onDismiss,
}: PromptCardProps): ReactElement {
  return (
    <Card>
      <Row gap="gutter">
        <IconCircle icon="bell" />
        <RowText title={title} subtitle={message} />
      </Row>
      <Row gap="sm" justify="flex-end" isWrapping>
        <Button label="No thanks" variant="quiet" isSmall onPress={onDismiss} />
        <Button {...action} variant="tonal" isSmall isLoading={isLoading} />
      </Row>
    </Card>
  );
}
