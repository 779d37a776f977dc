import {MAX_WIDGET_AFFIRMATION_COUNT} from '@sotto/domain/profile';
import type {ReactElement} from 'react';

import {WidgetPreview} from '../../../components/features/widget/WidgetPreview';
import {Stack} from '../../../components/layout';
import {AppText} from '../../../components/ui';
import {useWidgetTexts} from '../../../hooks/widget/useWidgetTexts';

export function WidgetSummary(): ReactElement {
  const texts = useWidgetTexts();
  return (
    <Stack gap="md">
      <WidgetPreview texts={texts} />
      <Stack gap="xs">
        <AppText variant="label" align="center">
          {`${texts.length} of ${MAX_WIDGET_AFFIRMATION_COUNT} on your widget`}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {texts.length === 0
            ? 'Switch on the ones you want to see on your home screen.'
            : 'To add it, touch and hold your home screen and look for Sotto among the widgets.'}
        </AppText>
      </Stack>
    </Stack>
  );
}
