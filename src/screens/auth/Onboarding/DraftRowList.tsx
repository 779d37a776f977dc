import {STARTER_AFFIRMATION_COUNTS} from '@sotto/domain/account';
import {affirmationTextSchema} from '@sotto/domain/profile';
import {getValidationMessage} from '@sotto/domain/schemas';
import type {ReactElement} from 'react';

import {AffirmationField} from '../../../components/features/account/AffirmationField';
import {Stack} from '../../../components/layout';
import {Button, IconButton} from '../../../components/ui';
import {createDraftRow, type DraftRow} from './onboardingDraft';

interface DraftRowListProps {
  rows: DraftRow[];
  isDisabled: boolean;
  onChange(rows: DraftRow[]): void;
}

/** A blank row has no error, because saving leaves it out. */
function getRowError({text}: DraftRow): string | null {
  return text.trim() === ''
    ? null
    : getValidationMessage(affirmationTextSchema, text);
}

export function DraftRowList({
  rows,
  isDisabled,
  onChange,
}: DraftRowListProps): ReactElement {
  function editRow(id: string, text: string): void {
    onChange(
      rows.map(row => (row.id === id ? {id, text, isEdited: true} : row)),
    );
  }

  return (
    <Stack gap="sm">
      {rows.map((row, index) => (
        <AffirmationField
          key={row.id}
          label={`Affirmation ${index + 1}`}
          value={row.text}
          error={getRowError(row)}
          autoFocus={row.text === ''}
          readOnly={isDisabled}
          onChangeText={text => editRow(row.id, text)}
          trailing={
            <IconButton
              icon="x"
              variant="quiet"
              color="textSecondary"
              accessibilityLabel={`Remove affirmation ${index + 1}`}
              isDisabled={isDisabled}
              onPress={() => onChange(rows.filter(({id}) => id !== row.id))}
            />
          }
        />
      ))}
      {rows.length < STARTER_AFFIRMATION_COUNTS.max && (
        <Button
          label="Add my own"
          icon="plus"
          variant="tonal"
          isSmall
          isDisabled={isDisabled}
          onPress={() => onChange([...rows, createDraftRow('')])}
        />
      )}
    </Stack>
  );
}
