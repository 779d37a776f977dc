import {
  RESET_CATEGORIES,
  RESET_CATEGORY_LABELS,
  type ResetCategory,
  type ResetClip,
} from '@sotto/domain/catalog';
import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';

import {Row, Stack} from '../../../components/layout';
import {AppText, Icon, type IconName, Touchable} from '../../../components/ui';
import {styles} from './styles';

const CATEGORY_ICONS: Record<ResetCategory, IconName> = {
  doubt: 'feather',
  nerves: 'wind',
  overwhelm: 'waves',
  anger: 'flame',
  'low-energy': 'sunrise',
  night: 'moon',
};

/** Above this, a label no longer fits a third of the screen's width. */
const MAX_THREE_COLUMN_FONT_SCALE = 1.15;

interface ResetCategoriesProps {
  clips: ResetClip[];
  selectedCategory: ResetCategory | undefined;
  onSelect(category: ResetCategory): void;
}

export function ResetCategories({
  clips,
  selectedCategory,
  onSelect,
}: ResetCategoriesProps): ReactElement {
  const hasLargeText =
    useWindowDimensions().fontScale > MAX_THREE_COLUMN_FONT_SCALE;
  const categories = RESET_CATEGORIES.filter(category =>
    clips.some(clip => clip.category === category),
  );

  function renderCategory(category: ResetCategory): ReactElement {
    const isSelected = category === selectedCategory;
    const color = isSelected ? 'textOnPrimary' : 'text';
    return (
      <Touchable
        key={category}
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={RESET_CATEGORY_LABELS[category]}
        style={[
          styles.category,
          hasLargeText && styles.wideCategory,
          isSelected && styles.selectedCategory,
        ]}
        onPress={() => onSelect(category)}>
        <Icon name={CATEGORY_ICONS[category]} color={color} />
        <AppText variant="labelSmall" color={color} align="center">
          {RESET_CATEGORY_LABELS[category]}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Stack gap="md">
      <AppText
        role="heading"
        variant="label"
        color="textSecondary"
        align="center">
        What’s coming up?
      </AppText>
      <Row gap="sm" align="stretch" isWrapping>
        {categories.map(renderCategory)}
      </Row>
    </Stack>
  );
}
