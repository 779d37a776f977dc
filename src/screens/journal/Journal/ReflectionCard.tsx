import type {Reflection} from '@sotto/domain/practice';
import type {LocalDate} from '@sotto/domain/schemas';
import type {ReactElement} from 'react';

import {Row} from '../../../components/layout';
import {AppText, Badge, Button, Card} from '../../../components/ui';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {ROUTES} from '../../../navigation/routes';
import {formatDate} from '../../../services/format/formatDate';
import {useAppSelector} from '../../../store/typedHooks';
import {styles} from './styles';

interface ReflectionCardProps {
  reflection: Reflection;
  today: LocalDate;
  isQueued: boolean;
}

export function ReflectionCard({
  reflection,
  today,
  isQueued,
}: ReflectionCardProps): ReactElement {
  const navigation = useAppNavigation();
  const {date, prompt, answer, programDay} = reflection;
  const enrollmentId = useAppSelector(
    state => state.practice.enrollment?.enrollmentId,
  );
  const isToday = date === today;
  // The editor finds a reflect day by its number, which names a day of the current program only.
  const isEditable =
    isToday &&
    (programDay === null || programDay.enrollmentId === enrollmentId);
  const dateLabel = isToday ? 'Today' : formatDate(date);
  const openEditor = (): void =>
    navigation.navigate(
      ROUTES.REFLECTION,
      programDay ? {dayNumber: programDay.dayNumber} : undefined,
    );
  return (
    <Card gap="sm" style={styles.item}>
      <AppText variant="overline" color="accent">
        {programDay ? `${dateLabel} · Day ${programDay.dayNumber}` : dateLabel}
      </AppText>
      <AppText variant="bodySmall" color="textSecondary">
        {prompt}
      </AppText>
      <AppText variant="bodyLarge" selectable>
        {answer}
      </AppText>
      {(isEditable || isQueued) && (
        <Row gap="sm" justify="space-between" isWrapping>
          {isEditable && (
            <Button
              label="Edit"
              icon="pencil"
              variant="tonal"
              isSmall
              onPress={openEditor}
            />
          )}
          {isQueued && <Badge icon="cloud-upload" label="Waiting to sync" />}
        </Row>
      )}
    </Card>
  );
}
