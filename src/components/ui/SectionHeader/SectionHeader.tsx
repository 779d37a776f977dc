import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '../AppText';
import type {ButtonAction} from '../Button';
import {joinLabels, Touchable} from '../Touchable';
import {styles} from './styles';

interface SectionHeaderProps {
  title: string;
  caption?: string;
  action?: ButtonAction;
}

export function SectionHeader({
  title,
  caption,
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText variant="subheading" style={styles.title}>
        {title}
      </AppText>
      {caption ? (
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      ) : null}
      {action && (
        <Touchable
          accessibilityLabel={joinLabels(action.label, title)}
          style={styles.action}
          onPress={action.onPress}>
          <AppText variant="bodySmall" color="textSecondary">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
