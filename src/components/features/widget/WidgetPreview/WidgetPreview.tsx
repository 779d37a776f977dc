import {MAX_CONSTRAINED_FONT_SCALE} from '../../../../theme';
import {
  selectVisibleTexts,
  WIDGET_ROTATION_INTERVAL_MS,
} from '@sotto/domain/widget';
import type {ReactElement} from 'react';
import {ImageBackground, View} from 'react-native';

import {useNow} from '../../../../hooks/useNow';
import {
  WIDGET_BACKGROUND,
  WIDGET_PROMPT,
  WIDGET_TITLE,
} from '../../../../widget/widgetAppearance';
import {AppText} from '../../../ui';
import {styles} from './styles';

/** Longer text is set smaller, as on the widget, so the preview keeps its height. */
const MAX_LARGE_TEXT_LENGTH = 70;

/** What the medium home-screen widget shows now. */
export function WidgetPreview({texts}: {texts: string[]}): ReactElement {
  const nowMs = useNow(WIDGET_ROTATION_INTERVAL_MS);
  const [text = WIDGET_PROMPT] = selectVisibleTexts(texts, 1, nowMs);
  return (
    <View
      accessible
      role="img"
      aria-label={`Widget preview: ${text}`}
      style={styles.widget}>
      <ImageBackground source={WIDGET_BACKGROUND} imageStyle={styles.image}>
        <AppText
          variant="overline"
          color="accent"
          align="center"
          maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
          style={styles.title}>
          {WIDGET_TITLE}
        </AppText>
        <View style={styles.textArea}>
          <AppText
            variant={text.length > MAX_LARGE_TEXT_LENGTH ? 'body' : 'spoken'}
            align="center"
            maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
            style={styles.text}>
            {text}
          </AppText>
        </View>
      </ImageBackground>
    </View>
  );
}
