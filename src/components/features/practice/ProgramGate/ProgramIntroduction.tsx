import {PHASES} from '@sotto/content/program';
import type {ComponentProps, ReactElement} from 'react';

import {useAppNavigation} from '../../../../hooks/useAppNavigation';
import {ROUTES} from '../../../../navigation/routes';
import {describePhaseDays} from '../../../../services/practice/describeProgram';
import {Row, Screen} from '../../../layout';
import {
  Button,
  CoverCard,
  IconCircle,
  type IconName,
  RowText,
} from '../../../ui';
import {PROGRAM_ARTWORK} from '../practiceArtwork';

const PHASE_ICONS: IconName[] = ['leaf', 'waves', 'sunrise'];

export function ProgramIntroduction(
  screenProps: ComponentProps<typeof Screen>,
): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen
      {...screenProps}
      footer={
        <Button
          label="Choose your focus"
          onPress={() => navigation.navigate(ROUTES.PROGRAM_START)}
        />
      }>
      <CoverCard
        size="large"
        artwork={PROGRAM_ARTWORK}
        title="One focus, day by day"
        subtitle="A daily practice, and a personal session each week"
      />
      {PHASES.map(({name, summary}, index) => (
        <Row key={name} gap="lg">
          <IconCircle icon={PHASE_ICONS[index]} />
          <RowText
            overline={describePhaseDays(index + 1)}
            title={name}
            subtitle={summary}
          />
        </Row>
      ))}
    </Screen>
  );
}
