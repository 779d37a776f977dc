import {type PropsWithChildren, type ReactElement, useMemo} from 'react';
import {View} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import {useIsOnline} from '../../../../hooks/useIsOnline';
import {MAX_CONSTRAINED_FONT_SCALE, sizes, spacing} from '../../../../theme';
import {AppText, Icon, useAnnouncement} from '../../../ui';
import {styles} from './styles';

const OFFLINE_MESSAGE = 'You’re offline. Downloads still play.';

function OfflineBanner({topInset}: {topInset: number}): ReactElement {
  useAnnouncement(OFFLINE_MESSAGE);
  return (
    <View
      role="status"
      style={[styles.banner, {paddingTop: topInset + spacing.sm}]}>
      <Icon name="cloud-off" size={sizes.iconSmall} color="highlight" />
      <AppText
        variant="caption"
        maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
        style={styles.message}>
        {OFFLINE_MESSAGE}
      </AppText>
    </View>
  );
}

/** While offline, the banner takes over the top safe area from the screens below it. */
export function OfflineBannerLayout({
  children,
}: PropsWithChildren): ReactElement {
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(
    () => (isOnline ? insets : {...insets, top: 0}),
    [isOnline, insets],
  );
  return (
    <>
      {!isOnline && <OfflineBanner topInset={insets.top} />}
      <SafeAreaInsetsContext value={contentInsets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}
