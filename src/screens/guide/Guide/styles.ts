import {StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  introduction: {gap: spacing.md},
  list: {
    flex: 1,
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.divider,
  },
  listContent: {gap: spacing.md, paddingHorizontal: spacing.gutter},

  bubble: {
    maxWidth: '88%',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  guideBubble: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: radii.small,
    borderWidth: sizes.hairline,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surface,
  },
  userBubble: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: radii.small,
    backgroundColor: colors.primary,
  },
  failure: {alignSelf: 'flex-end', maxWidth: '88%'},
  typingDots: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.textSecondary,
  },

  proposal: {overflow: 'hidden'},
  proposalCover: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    // Keeps the caption below the bright horizon.
    paddingTop: sizes.controlLarge,
    paddingBottom: spacing.md,
    overflow: 'hidden',
  },
  proposalBody: {padding: spacing.lg},
  proposalButton: {flexGrow: 1},

  talkButton: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  activeTalkButton: {backgroundColor: colors.accent},
  talkIcon: {pointerEvents: 'none'},
  recordingBar: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  levelDot: {backgroundColor: colors.accent},
  recordingHintText: {flexShrink: 1},
  recordingHint: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
