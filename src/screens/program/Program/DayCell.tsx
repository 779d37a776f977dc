import type {DayStatus} from '@sotto/domain/practice';
import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {AppText, Icon, Touchable} from '../../../components/ui';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {ROUTES} from '../../../navigation/routes';
import {MAX_CONSTRAINED_FONT_SCALE} from '../../../theme';
import {styles} from './styles';

/** A narrower window cannot fit six touch targets in a row. */
const MIN_SIX_COLUMN_WIDTH = 350;

const STATUS_LABELS: Record<DayStatus, string> = {
  completed: 'completed',
  today: 'today',
  missed: 'missed',
  future: 'not open yet',
};

interface DayCellProps {
  dayNumber: number;
  status: DayStatus;
}

export function DayCell({dayNumber, status}: DayCellProps): ReactElement {
  const navigation = useAppNavigation();
  const isNarrow = useWindowDimensions().width < MIN_SIX_COLUMN_WIDTH;
  return (
    <Touchable
      accessibilityLabel={`Day ${dayNumber}, ${STATUS_LABELS[status]}`}
      style={[styles.cell, isNarrow && styles.fiveColumnCell]}
      onPress={() => navigation.navigate(ROUTES.PROGRAM_DAY, {dayNumber})}>
      <View style={[styles.circle, styles[status]]}>
        {status === 'completed' ? (
          <Icon name="check" color="textOnPrimary" />
        ) : (
          <AppText
            variant="labelSmall"
            color={status === 'future' ? 'textSecondary' : 'text'}
            maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}>
            {dayNumber}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}
