import type {EpochMs} from '@sotto/domain/schemas';
import {selectVisibleTexts, WIDGET_URL} from '@sotto/domain/widget';
import type {ReactElement} from 'react';
import {
  FlexWidget,
  ImageWidget,
  OverlapWidget,
  TextWidget,
} from 'react-native-android-widget';

import {colors, fonts, radii, spacing, typography} from '../theme';
import {
  WIDGET_BACKGROUND,
  WIDGET_PROMPT,
  WIDGET_TITLE,
} from './widgetAppearance';

/** The area, in square dp, in which 140 characters are still legible. */
const MIN_TEXT_AREA = 18_000;

/** In dp. */
export interface WidgetSize {
  width: number;
  height: number;
}

interface AffirmationWidgetProps {
  texts: string[];
  size: WidgetSize;
  nowMs: EpochMs;
}

/** react-native-android-widget calls this as a plain function, so it cannot use hooks. */
export function AffirmationWidget({
  texts,
  size,
  nowMs,
}: AffirmationWidgetProps): ReactElement {
  const listWidth = size.width - 2 * styles.content.padding;
  const listHeight =
    size.height - 2 * styles.content.padding - styles.title.height;
  const capacity = Math.max(
    1,
    Math.floor((listWidth * listHeight) / MIN_TEXT_AREA),
  );
  const rows =
    texts.length === 0
      ? [WIDGET_PROMPT]
      : selectVisibleTexts(texts, capacity, nowMs);
  const {fontSize} =
    rows.length === 1 ? typography.spoken : typography.bodyLarge;
  const imageSize = Math.max(size.width, size.height);

  return (
    <OverlapWidget
      accessibilityLabel={rows.join(' ')}
      clickAction="OPEN_URI"
      clickActionData={{uri: WIDGET_URL}}
      style={styles.widget}>
      <ImageWidget
        image={WIDGET_BACKGROUND}
        imageWidth={imageSize}
        imageHeight={imageSize}
        resizeMode="cover"
        style={FILL}
      />
      <FlexWidget style={styles.content}>
        <TextWidget
          text={WIDGET_TITLE}
          allowFontScaling={false}
          style={styles.title}
        />
        {rows.map((text, index) => (
          <TextWidget
            key={index}
            text={text}
            style={{
              ...styles.row,
              fontSize,
              height: Math.floor(listHeight / rows.length),
            }}
          />
        ))}
      </FlexWidget>
    </OverlapWidget>
  );
}

const FILL = {width: 'match_parent', height: 'match_parent'} as const;

const styles = {
  widget: {...FILL, borderRadius: radii.card, overflow: 'hidden'},
  content: {...FILL, alignItems: 'center', padding: spacing.lg},
  title: {
    height: typography.overline.lineHeight,
    color: colors.accent,
    fontFamily: typography.overline.fontFamily,
    fontSize: typography.overline.fontSize,
    letterSpacing: typography.overline.letterSpacing,
  },
  row: {
    width: 'match_parent',
    paddingVertical: spacing.xs,
    adjustsFontSizeToFit: true,
    color: colors.text,
    fontFamily: fonts.regular,
    textAlign: 'center',
  },
} as const;
