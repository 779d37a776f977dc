import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useStreak} from '../../../../hooks/practice/useStreak';
import {formatWeekday} from '../../../../services/format/formatDate';
import {sizes} from '../../../../theme';
import {Row, Stack} from '../../../layout';
import {AppText, Icon} from '../../../ui';
import {styles} from './styles';

/** The last seven days, marked where they counted toward the streak. */
export function RecentDays(): ReactElement {
  const {recentDays} = useStreak();
  return (
    <Row gap="none" justify="space-between">
      {recentDays.map(({date, hasPractice}) => {
        const weekday = formatWeekday(date);
        return (
          <Stack
            key={date}
            accessible
            role="img"
            aria-label={`${weekday}, ${hasPractice ? 'practiced' : 'no practice'}`}
            gap="xs"
            align="center">
            <View style={[styles.mark, hasPractice && styles.practicedMark]}>
              {hasPractice && (
                <Icon
                  name="check"
                  size={sizes.iconSmall}
                  color="textOnPrimary"
                />
              )}
            </View>
            <AppText variant="caption" color="textSecondary">
              {weekday[0]}
            </AppText>
          </Stack>
        );
      })}
    </Row>
  );
}
