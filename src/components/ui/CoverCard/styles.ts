import {StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  card: {borderRadius: radii.cover, overflow: 'hidden'},
  small: {minHeight: sizes.coverSmall},
  regular: {minHeight: sizes.cover},
  large: {minHeight: sizes.coverLarge},
  target: {flexGrow: 1, justifyContent: 'space-between'},
  header: {padding: spacing.gutter},
  caption: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  largeCaption: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gutter,
  },
  captionBeforeTrailing: {marginRight: sizes.control + spacing.md},
  // A large title needs the full width, so it sits above the control.
  subtitleBeforeTrailing: {
    minHeight: sizes.control,
    marginRight: sizes.control + spacing.md,
  },
  selection: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    padding: spacing.md,
    borderRadius: radii.cover,
    borderWidth: sizes.border,
    borderColor: colors.primary,
  },
  trailing: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.gutter,
  },
});
