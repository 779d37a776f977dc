import {MAX_AFFIRMATION_COUNT} from '@sotto/domain/account';
import {type ReactElement, useState} from 'react';

import {Screen, ScreenHeader} from '../../../components/layout';
import {
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  Notice,
  SectionHeader,
  Switch,
} from '../../../components/ui';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {AffirmationEditor} from './AffirmationEditor';
import {MoveButtons} from './MoveButtons';
import {useAffirmations} from './useAffirmations';
import {WidgetSummary} from './WidgetSummary';

export function Affirmations(): ReactElement {
  const navigation = useAppNavigation();
  const {affirmations, editor, ...list} = useAffirmations();
  const [isReordering, setIsReordering] = useState(false);
  const reorderAction = {
    label: isReordering ? 'Done' : 'Reorder',
    onPress: () => setIsReordering(!isReordering),
  };

  // Two devices can exceed the limit between them.
  const excessCount = affirmations.length - MAX_AFFIRMATION_COUNT;
  const footer =
    excessCount < 0 ? (
      <Button label="Add an affirmation" icon="plus" onPress={list.addRow} />
    ) : (
      <Notice
        message={`You can keep ${MAX_AFFIRMATION_COUNT} affirmations. Delete ${excessCount === 0 ? 'one' : excessCount + 1} to add another.`}
      />
    );
  const rows = affirmations.map((affirmation, index) => (
    <ListRow
      key={affirmation.id}
      title={affirmation.text}
      accessibilityLabel={`Edit: ${affirmation.text}`}
      onPress={() => list.editRow(affirmation)}
      trailing={
        isReordering ? (
          <MoveButtons
            index={index}
            rowCount={affirmations.length}
            onMove={list.moveRow}
          />
        ) : (
          <Switch
            accessibilityLabel={`Show on widget: ${affirmation.text}`}
            value={affirmation.showInWidget}
            onValueChange={value => list.setShowInWidget(affirmation, value)}
          />
        )
      }
    />
  ));
  return (
    <Screen
      header={<ScreenHeader title="Affirmations" onBack={navigation.goBack} />}
      footer={footer}>
      {rows.length === 0 ? (
        <EmptyState
          artwork={{modality: 'subliminal', seed: 'affirmations'}}
          icon="quote"
          title="Words to come back to"
          message="Add an affirmation to see it on your home screen and hear it in your sessions."
        />
      ) : (
        <>
          <WidgetSummary />
          <SectionHeader
            title="In your words"
            action={rows.length > 1 || isReordering ? reorderAction : undefined}
          />
          <ListGroup footnote="Tap one to edit or delete it. Sotto weaves them into the sessions you create.">
            {rows}
          </ListGroup>
        </>
      )}
      {editor && (
        <AffirmationEditor
          key={editor.affirmation.id}
          {...editor}
          onClose={list.closeEditor}
        />
      )}
    </Screen>
  );
}
