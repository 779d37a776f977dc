import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from '../../ui/AppText';
import {styles} from './styles';

interface TabHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function TabHeader({title, trailing}: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText variant="title" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}
