import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {ROUTES} from '../../../../navigation/routes';
import {MAX_CONSTRAINED_FONT_SCALE} from '../../../../theme';
import {AppText, Icon, Touchable} from '../../../ui';
import {MiniPlayer} from '../../player/MiniPlayer';
import {styles, TAB_ICON_SIZE} from './styles';

const TABS = [
  {routeName: ROUTES.HOME, label: 'Home', icon: 'house'},
  {routeName: ROUTES.LIBRARY, label: 'Library', icon: 'library'},
  {routeName: ROUTES.MY_SESSIONS, label: 'Sessions', icon: 'audio-lines'},
  {routeName: ROUTES.PROGRAM, label: 'Program', icon: 'route'},
  {routeName: ROUTES.JOURNAL, label: 'Journal', icon: 'notebook-pen'},
] as const;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  return (
    <View style={styles.container}>
      <MiniPlayer style={styles.miniPlayer} />
      <View
        role="tablist"
        style={[styles.tabs, {paddingBottom: insets.bottom}]}>
        {TABS.map(({routeName, label, icon}) => {
          const isSelected = state.routes[state.index].name === routeName;
          const color = isSelected ? 'text' : 'textSecondary';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-selected={isSelected}
              accessibilityLabel={label}
              style={[styles.tab, !isSelected && styles.unselectedTab]}
              onPress={() => navigation.navigate(routeName)}>
              <Icon name={icon} size={TAB_ICON_SIZE} color={color} />
              <AppText
                variant="tabLabel"
                color={color}
                maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
