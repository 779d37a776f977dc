import {MAX_LINE_COUNT} from '@sotto/domain/scripts';
import type {ReactElement} from 'react';

import {Row} from '../../../components/layout';
import {Button} from '../../../components/ui';
import {styles} from './styles';
import type {ScriptEdits} from './useScriptEdits';

/** Low enough to leave room for the open line above the keyboard. */
export function EditingFooter({edits}: {edits: ScriptEdits}): ReactElement {
  return (
    <Row gap="sm">
      <Button
        label="Add line below"
        icon="plus"
        variant="tonal"
        isSmall
        isDisabled={edits.script.length >= MAX_LINE_COUNT}
        style={styles.footerButton}
        onPress={edits.addLine}
      />
      <Button
        label="Done"
        isSmall
        style={styles.footerButton}
        onPress={edits.closeLine}
      />
    </Row>
  );
}
