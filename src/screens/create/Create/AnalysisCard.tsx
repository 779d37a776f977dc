import type {DraftSettings} from '@sotto/domain/sessions';
import {THEME_LABELS} from '@sotto/domain/themes';
import type {ReactElement} from 'react';

import {AbuseNotice} from '../../../components/features/safety/AbuseNotice';
import {Stack} from '../../../components/layout';
import {
  AppText,
  Card,
  Chip,
  ChipRow,
  TextField,
  useAnnouncement,
} from '../../../components/ui';
import type {CreateForm} from './useCreateForm';
import type {IntentionCheck} from './useIntentionCheck';

interface AnalysisCardProps {
  form: CreateForm;
  check: IntentionCheck;
  settings: DraftSettings;
  onLayout: () => void;
}

export function AnalysisCard({
  form,
  check: {analysis, goalError, submission},
  settings,
  onLayout,
}: AnalysisCardProps): ReactElement {
  useAnnouncement(
    settings.themeId && `Theme: ${THEME_LABELS[settings.themeId]}`,
  );
  return (
    <Stack gap="gutter" onLayout={onLayout}>
      <Card gap="sm">
        <AppText variant="overline" color="accent">
          This sounds like
        </AppText>
        <ChipRow>
          {analysis?.themes.map(({themeId}) => (
            <Chip
              key={themeId}
              label={THEME_LABELS[themeId]}
              isSelected={themeId === settings.themeId}
              onPress={() => form.updateValues({themeId})}
            />
          ))}
        </ChipRow>
        <AppText variant="caption" color="textSecondary">
          {analysis?.verdict === 'confirm'
            ? 'To be careful, we’ll write on this theme in our own words.'
            : 'Not quite? Choose the closest theme.'}
        </AppText>
      </Card>
      {analysis?.needsGoal && (
        <TextField
          label="I want to…"
          placeholder="feel calm at work"
          hint="Finish the sentence, and we’ll weave it into your script. You can leave it blank."
          value={form.values.goal}
          error={goalError}
          autoCapitalize="none"
          returnKeyType="done"
          readOnly={submission.isPending}
          onChangeText={goal => form.updateValues({goal})}
        />
      )}
      {analysis?.mentionsAbuse && <AbuseNotice />}
    </Stack>
  );
}
