import type {ReactElement} from 'react';

import type {IconName} from '../../ui/Icon';
import {ListGroup} from '../../ui/ListGroup';
import {ListRow} from '../../ui/ListRow';
import {BottomSheet, type BaseSheetProps} from '../BottomSheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  /** Called after `onClose`, so it can open another sheet. */
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface ActionSheetProps extends BaseSheetProps {
  actions: readonly SheetAction[];
}

export function ActionSheet({
  actions,
  ...sheetProps
}: ActionSheetProps): ReactElement {
  function runAction(action: SheetAction): void {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <BottomSheet {...sheetProps}>
      <ListGroup>
        {actions.map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            hasChevron={false}
            isDestructive={action.isDestructive}
            isDisabled={action.isDisabled}
            onPress={() => runAction(action)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
