import type {ReactElement} from 'react';

import {Row} from '../../../components/layout';
import {IconButton} from '../../../components/ui';

interface MoveButtonsProps {
  index: number;
  rowCount: number;
  onMove(sourceIndex: number, targetIndex: number): void;
}

export function MoveButtons({
  index,
  rowCount,
  onMove,
}: MoveButtonsProps): ReactElement {
  return (
    <Row gap="xs">
      <IconButton
        icon="arrow-up"
        accessibilityLabel={`Move affirmation ${index + 1} up`}
        isDisabled={index === 0}
        onPress={() => onMove(index, index - 1)}
      />
      <IconButton
        icon="arrow-down"
        accessibilityLabel={`Move affirmation ${index + 1} down`}
        isDisabled={index === rowCount - 1}
        onPress={() => onMove(index, index + 1)}
      />
    </Row>
  );
}
