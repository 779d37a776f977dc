import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {getLesson} from '@sotto/content/program';
import {
  type Enrollment,
  getDayNumber,
  PROGRAM_DAY_COUNT,
} from '@sotto/domain/practice';
import type {ReactElement} from 'react';

import {OpenDayButton} from '../../../components/features/practice/OpenDayButton';
import {getDayArtwork} from '../../../components/features/practice/practiceArtwork';
import {Row, Stack} from '../../../components/layout';
import {AppText, MediaRow, ProgressRing} from '../../../components/ui';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useToday} from '../../../hooks/useToday';
import {ROUTES} from '../../../navigation/routes';
import {TASK_LABELS} from '../../../services/practice/describeProgram';
import {MAX_CONSTRAINED_FONT_SCALE} from '../../../theme';
import {styles} from './styles';

export function CurrentDay({
  enrollment,
}: {
  enrollment: Enrollment;
}): ReactElement {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const dayNumber = getDayNumber(enrollment.startDate, useToday());
  const isCompleted = enrollment.completedDays.includes(dayNumber);
  const {title, taskType} = getLesson(dayNumber);
  const openDay = (): void =>
    navigation.navigate(ROUTES.PROGRAM_DAY, {dayNumber});
  return (
    <>
      <Row gap="gutter" isWrapping={isLargeText} style={styles.progress}>
        <ProgressRing
          progress={dayNumber / PROGRAM_DAY_COUNT}
          accessibilityLabel={`Day ${dayNumber} of ${PROGRAM_DAY_COUNT}`}>
          <AppText variant="number">{dayNumber}</AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}>
            of {PROGRAM_DAY_COUNT}
          </AppText>
        </ProgressRing>
        <Stack
          gap="xs"
          style={isLargeText ? styles.fullWidthFocus : styles.focus}>
          <AppText variant="overline" color="textSecondary">
            Your focus
          </AppText>
          <AppText variant="bodyLarge" numberOfLines={4}>
            {enrollment.focus}
          </AppText>
        </Stack>
      </Row>
      <MediaRow
        isCard
        artwork={getDayArtwork(dayNumber)}
        overline={`Today · ${isCompleted ? 'Done' : TASK_LABELS[taskType]}`}
        title={title}
        onPress={openDay}
        trailing={
          <OpenDayButton
            dayNumber={dayNumber}
            isCompleted={isCompleted}
            size="regular"
            onPress={openDay}
          />
        }
      />
    </>
  );
}
