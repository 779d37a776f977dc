import {MAX_SYNC_DELAY_DAYS} from '@sotto/domain/practice';
import {type ReactElement, useState} from 'react';

import {RecentDays} from '../../../components/features/practice/RecentDays';
import {Statistic} from '../../../components/features/practice/Statistic';
import {Row} from '../../../components/layout';
import {BottomSheet} from '../../../components/modals';
import {Badge, type Benefit, BenefitList, Card} from '../../../components/ui';
import {useStreak} from '../../../hooks/practice/useStreak';

const RULES: Benefit[] = [
  {
    icon: 'flame',
    text: 'A day counts when you finish a program task or save a reflection.',
  },
  {
    icon: 'rotate-ccw',
    text: 'After a missed day, the count starts again. Your best stays.',
  },
  {
    icon: 'cloud-upload',
    text: `Offline practice counts if it syncs within ${MAX_SYNC_DELAY_DAYS} days.`,
  },
];

export function StreakBadge(): ReactElement | null {
  const {isLoaded, current, best} = useStreak();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (!isLoaded) {
    return null;
  }
  return (
    <>
      <Badge
        icon="flame"
        label={current > 0 ? `${current}-day streak` : 'Start a streak'}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        title="Your streak"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}>
        <Card gap="lg">
          <Row align="flex-start">
            <Statistic
              value={current}
              label="Current streak"
              color="highlight"
            />
            <Statistic value={best} label="Best streak" />
          </Row>
          <RecentDays />
        </Card>
        <BenefitList benefits={RULES} />
      </BottomSheet>
    </>
  );
}
