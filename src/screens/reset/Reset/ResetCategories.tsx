import {useIsCompact} from '../../../hooks/useIsCompact';
import {
  RESET_CATEGORIES,
  RESET_CATEGORY_LABELS,
  type ResetCategory,
  type ResetClip,
} from '@sotto/domain/catalog';
import type {ReactElement} from 'react';

import {Row, Stack} from '../../../components/layout';
import {
  AppText,
  Chip,
  ChipRow,
  Icon,
  type IconName,
  Touchable,
} from '../../../components/ui';
import {styles} from './styles';

const CATEGORY_ICONS: Record<ResetCategory, IconName> = {
  doubt: 'feather',
  nerves: 'wind',
  overwhelm: 'waves',
  anger: 'flame',
  'low-energy': 'sunrise',
  night: 'moon',
};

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
  const isCompact = useIsCompact();
  const categories = RESET_CATEGORIES.filter(category =>
    clips.some(clip => clip.category === category),
  );

  function renderTile(category: ResetCategory): ReactElement {
    const isSelected = category === selectedCategory;
    const color = isSelected ? 'textOnPrimary' : 'text';
    return (
      <Touchable
        key={category}
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={RESET_CATEGORY_LABELS[category]}
        style={[styles.category, isSelected && styles.selectedCategory]}
        onPress={() => onSelect(category)}>
        <Icon name={CATEGORY_ICONS[category]} color={color} />
        <AppText variant="labelSmall" color={color} align="center">
          {RESET_CATEGORY_LABELS[category]}
        </AppText>
      </Touchable>
    );
  }

  if (isCompact) {
    return (
      <ChipRow isScrollable>
        {categories.map(category => (
          <Chip
            key={category}
            icon={CATEGORY_ICONS[category]}
            label={RESET_CATEGORY_LABELS[category]}
            isSelected={category === selectedCategory}
            onPress={() => onSelect(category)}
          />
        ))}
      </ChipRow>
    );
  }
  return (
    <Stack gap="md">
      <AppText
        role="heading"
        variant="label"
        color="textSecondary"
        align="center">
        What are you feeling?
      </AppText>
      <Row gap="sm" align="stretch" isWrapping>
        {categories.map(renderTile)}
      </Row>
    </Stack>
  );
}
