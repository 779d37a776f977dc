import {PHASES} from '@sotto/content/program';
import {
  DAYS_PER_PHASE,
  type Enrollment,
  getDayNumber,
  getDayStatus,
  getPhaseNumber,
} from '@sotto/domain/practice';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import {AppText, Card, Icon, Touchable} from '../../../components/ui';
import {useToday} from '../../../hooks/useToday';
import {formatCount} from '../../../services/format/formatCount';
import {describePhaseDays} from '../../../services/practice/describeProgram';
import {sizes} from '../../../theme';
import {DayCell} from './DayCell';
import {styles} from './styles';

interface PhaseCardProps {
  enrollment: Enrollment;
  phaseNumber: number;
}

export function PhaseCard({
  enrollment,
  phaseNumber,
}: PhaseCardProps): ReactElement {
  const today = useToday();
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean>();
  const currentPhaseNumber = getPhaseNumber(
    getDayNumber(enrollment.startDate, today),
  );
  const isExpanded = isExpandedByUser ?? phaseNumber === currentPhaseNumber;
  const {name, summary} = PHASES[phaseNumber - 1];

  const days = Array.from({length: DAYS_PER_PHASE}, (_, index) => {
    const dayNumber = (phaseNumber - 1) * DAYS_PER_PHASE + index + 1;
    return {dayNumber, status: getDayStatus(enrollment, dayNumber, today)};
  });
  const completedCount = days.filter(day => day.status === 'completed').length;
  const missedCount = days.filter(day => day.status === 'missed').length;
  const caption =
    phaseNumber > currentPhaseNumber
      ? describePhaseDays(phaseNumber)
      : `${completedCount} of ${DAYS_PER_PHASE} days`;

  return (
    <Card padding="sm" gap="none">
      <Touchable
        accessibilityLabel={`${name}, ${caption}`}
        aria-expanded={isExpanded}
        style={styles.phaseHeader}
        onPress={() => setIsExpandedByUser(!isExpanded)}>
        <AppText variant="subheading" style={styles.phaseName}>
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={sizes.iconSmall}
          color="textSecondary"
        />
      </Touchable>
      {isExpanded && (
        <>
          <View style={styles.grid}>
            {days.map(day => (
              <DayCell key={day.dayNumber} {...day} />
            ))}
          </View>
          <AppText
            variant="caption"
            color="textSecondary"
            style={styles.phaseNote}>
            {missedCount > 0
              ? `${formatCount(missedCount, 'day is', 'days are')} still open. Catch up whenever you like.`
              : summary}
          </AppText>
        </>
      )}
    </Card>
  );
}
