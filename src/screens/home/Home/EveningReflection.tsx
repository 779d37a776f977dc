import {getEveningPrompt} from '@sotto/content/eveningPrompts';
import type {ReactElement} from 'react';

import {AppText, MediaRow} from '../../../components/ui';
import {useMembership} from '../../../hooks/account/useMembership';
import {useLocalReflections} from '../../../hooks/practice/useLocalReflections';
import {useStreak} from '../../../hooks/practice/useStreak';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useToday} from '../../../hooks/useToday';
import {ROUTES} from '../../../navigation/routes';

function useStreakHint(): string {
  const {hasAccess} = useMembership();
  const {hasPracticedToday} = useStreak();
  if (hasPracticedToday) {
    return 'Today counts toward your streak.';
  }
  return hasAccess
    ? 'A program task or a reflection counts toward your streak.'
    : 'A reflection counts toward your streak.';
}

export function EveningReflection(): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const streakHint = useStreakHint();
  const isWritten = useLocalReflections().reflections.some(
    ({date, programDay}) => date === today && programDay === null,
  );
  return (
    <>
      <MediaRow
        isCard
        hasChevron
        icon={isWritten ? 'check' : 'moon-star'}
        title="Evening reflection"
        subtitle={
          isWritten
            ? 'Written today. Open it to edit.'
            : getEveningPrompt(today)
        }
        onPress={() => navigation.navigate(ROUTES.REFLECTION)}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {streakHint}
      </AppText>
    </>
  );
}
