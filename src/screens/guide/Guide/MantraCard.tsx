import {createAffirmation, MAX_AFFIRMATION_COUNT} from '@sotto/domain/account';
import type {ReactElement} from 'react';

import {AppText, Button, Card, ErrorNotice} from '../../../components/ui';
import {useAccountScope} from '../../../hooks/useAccountScope';
import {useAction} from '../../../hooks/useAction';
import {useToast} from '../../../hooks/useToast';
import {saveAffirmations} from '../../../services/account/affirmationWrites';
import {useAppSelector} from '../../../store/typedHooks';

interface MantraCardProps {
  messageId: string;
  mantra: string;
}

export function MantraCard({messageId, mantra}: MantraCardProps): ReactElement {
  const scope = useAccountScope();
  const {showToast, showErrorToast} = useToast();
  const affirmations = useAppSelector(state => state.account.affirmations);
  const isSaved = affirmations.some(({text}) => text === mantra);

  const saving = useAction(async () => {
    if (affirmations.length >= MAX_AFFIRMATION_COUNT) {
      return showErrorToast(
        `You have ${MAX_AFFIRMATION_COUNT} affirmations. Remove one in Settings first.`,
      );
    }
    await saveAffirmations(scope, [
      createAffirmation(affirmations, {id: messageId, text: mantra}),
    ]);
    showToast('Added to your affirmations');
  });

  return (
    <Card gap="md">
      <AppText variant="overline" color="accent" align="center">
        Mantra
      </AppText>
      <AppText variant="spoken" align="center">
        {mantra}
      </AppText>
      <ErrorNotice message={saving.errorMessage} />
      <Button
        isSmall
        variant="tonal"
        icon={isSaved ? 'check' : 'plus'}
        label={isSaved ? 'In your affirmations' : 'Save as an affirmation'}
        isDisabled={isSaved}
        isLoading={saving.isPending}
        onPress={() => saving.run()}
      />
    </Card>
  );
}
