import {getLesson} from '@sotto/content/program';
import {ANSWER_LIMITS, canWriteJournal} from '@sotto/domain/practice';
import type {ReactElement} from 'react';

import {MembershipLock} from '../../../components/features/membership/MembershipLock';
import {
  EVENING_ARTWORK,
  getDayArtwork,
} from '../../../components/features/practice/practiceArtwork';
import {PracticeComplete} from '../../../components/features/practice/PracticeComplete';
import {Screen, ScreenHeader, Stack} from '../../../components/layout';
import {
  AppText,
  Button,
  Notice,
  Skeleton,
  TextField,
} from '../../../components/ui';
import {useMembership} from '../../../hooks/account/useMembership';
import type {ScreenProps} from '../../../navigation/routes';
import {formatDate} from '../../../services/format/formatDate';
import {useReflection} from './useReflection';

export function Reflection({
  navigation,
  route,
}: ScreenProps<'Reflection'>): ReactElement {
  const dayNumber = route.params?.dayNumber ?? null;
  const {status} = useMembership();
  const {draft, answerError, save, isSaved} = useReflection(dayNumber);
  const {title, artwork, hint} =
    dayNumber === null
      ? {
          title: 'Evening reflection',
          artwork: EVENING_ARTWORK,
          hint: 'One sentence is enough.',
        }
      : {
          title: `Day ${dayNumber}`,
          artwork: getDayArtwork(dayNumber),
          hint: getLesson(dayNumber).instruction,
        };
  const header = <ScreenHeader title={title} onBack={navigation.goBack} />;

  if (!canWriteJournal(status)) {
    return (
      <Screen header={header}>
        <MembershipLock feature="journal" />
      </Screen>
    );
  }
  if (isSaved) {
    return <PracticeComplete dayNumber={dayNumber} />;
  }
  if (!draft.isLoaded) {
    return (
      <Screen artwork={artwork} header={header}>
        <Skeleton shape="text" />
      </Screen>
    );
  }
  return (
    <Screen
      artwork={artwork}
      header={header}
      footer={
        <Button
          label={draft.savedReflection ? 'Save changes' : 'Save'}
          isLoading={save.isPending}
          onPress={() => save.run()}
        />
      }>
      {draft.isCarriedOver && (
        <Notice
          icon="history"
          message="You began this on an earlier day. Saving it counts for today."
          action={{
            label: 'Discard it and see today’s prompt',
            onPress: draft.clearDraft,
          }}
        />
      )}
      <Stack gap="sm">
        <AppText variant="overline" color="accent">
          {formatDate(draft.date)}
        </AppText>
        <AppText variant="spokenLarge" role="heading">
          {draft.prompt}
        </AppText>
      </Stack>
      <TextField
        label="Your answer"
        isLabelHidden
        placeholder="Write whatever comes"
        hint={hint}
        multiline
        minLines={6}
        maxCharacters={ANSWER_LIMITS.max}
        value={draft.answer}
        error={answerError ?? save.errorMessage}
        onChangeText={draft.setAnswer}
      />
    </Screen>
  );
}
