import {StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  root: {flex: 1, overflow: 'hidden'},
  exiting: {pointerEvents: 'none'},
  container: {flex: 1, justifyContent: 'flex-end'},
  backdrop: {...StyleSheet.absoluteFill, backgroundColor: colors.backdrop},
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  header: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  handle: {
    width: sizes.touchTarget,
    height: sizes.track,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  title: {paddingRight: sizes.touchTarget + spacing.md},
  closeButton: {
    position: 'absolute',
    top: spacing.gutter,
    right: spacing.gutter,
  },
  content: {gap: spacing.md, paddingTop: spacing.sm},
});
