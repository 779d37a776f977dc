import type {ReactElement} from 'react';

import {Row, Stack} from '../../../components/layout';
import {AppText, Touchable} from '../../../components/ui';
import {MAX_CONSTRAINED_FONT_SCALE} from '../../../theme';
import {styles} from './styles';

const RATING_ROWS = [
  [0, 1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10],
];

interface RatingScaleProps {
  question: string;
  value: number | null;
  onChange(rating: number): void;
}

export function RatingScale({
  question,
  value,
  onChange,
}: RatingScaleProps): ReactElement {
  return (
    <Stack gap="lg">
      <Stack gap="xs">
        <AppText variant="spoken" align="center">
          {question}
        </AppText>
        <AppText variant="bodySmall" color="textSecondary" align="center">
          0 is not at all. 10 is as strong as it gets.
        </AppText>
      </Stack>
      <Stack role="radiogroup" aria-label={question} gap="xs">
        {RATING_ROWS.map(ratings => (
          <Row key={ratings[0]} gap="xs" justify="center">
            {ratings.map(rating => (
              <Touchable
                key={rating}
                role="radio"
                aria-checked={rating === value}
                accessibilityLabel={`${rating} out of 10`}
                style={[
                  styles.rating,
                  rating === value && styles.selectedRating,
                ]}
                onPress={() => onChange(rating)}>
                <AppText
                  variant="button"
                  maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
                  color={rating === value ? 'textOnPrimary' : 'text'}>
                  {rating}
                </AppText>
              </Touchable>
            ))}
          </Row>
        ))}
      </Stack>
    </Stack>
  );
}
