import {getLesson, getPhase} from '@sotto/content/program';
import {DAYS_PER_PHASE, PROGRAM_DAY_COUNT} from '@sotto/domain/practice';
import type {ReactElement} from 'react';

import {useStreak} from '../../../../hooks/practice/useStreak';
import {useAppNavigation} from '../../../../hooks/useAppNavigation';
import {useIsOnline} from '../../../../hooks/useIsOnline';
import {ROUTES} from '../../../../navigation/routes';
import {sizes} from '../../../../theme';
import {Screen} from '../../../layout';
import {AppText, Button, Card, Icon} from '../../../ui';
import {StatusHero} from '../../app/StatusHero';
import {EVENING_ARTWORK, getDayArtwork} from '../practiceArtwork';
import {RecentDays} from '../RecentDays';

interface PracticeCompleteProps {
  /** Null for an evening reflection. */
  dayNumber: number | null;
}

function describeCompletion(dayNumber: number | null): {
  title: string;
  message: string;
} {
  if (dayNumber === null) {
    return {
      title: 'Reflection saved',
      message: 'It’s in your journal. You can edit it until the day ends.',
    };
  }
  if (dayNumber === PROGRAM_DAY_COUNT) {
    return {title: 'Ninety days', message: 'That was the last page.'};
  }
  if (dayNumber % DAYS_PER_PHASE === 0) {
    return {
      title: `The end of ${getPhase(dayNumber).name}`,
      message: `${getPhase(dayNumber + 1).name} comes next.`,
    };
  }
  return {
    title: `Day ${dayNumber} is done`,
    message: `Next: ${getLesson(dayNumber + 1).title}`,
  };
}

/** The screen that follows a saved reflection or a finished affirm practice. */
export function PracticeComplete({
  dayNumber,
}: PracticeCompleteProps): ReactElement {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const {current} = useStreak();
  const {title, message} = describeCompletion(dayNumber);
  return (
    <Screen
      artwork={dayNumber === null ? EVENING_ARTWORK : getDayArtwork(dayNumber)}
      footer={
        dayNumber === PROGRAM_DAY_COUNT ? (
          <Button
            label="See your summary"
            onPress={() =>
              navigation.popTo(ROUTES.TABS, {screen: ROUTES.PROGRAM})
            }
          />
        ) : (
          <Button label="Done" onPress={() => navigation.popToTop()} />
        )
      }>
      <StatusHero
        title={title}
        message={
          isOnline
            ? message
            : 'It’s kept on this phone, and will sync when you’re back online.'
        }>
        <Icon name="check" size={sizes.touchTarget} />
      </StatusHero>
      <Card>
        <AppText variant="overline" color="highlight" align="center">
          {current}-day streak
        </AppText>
        <RecentDays />
      </Card>
    </Screen>
  );
}
