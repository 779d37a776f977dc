import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {styles} from './styles';

export interface Benefit {
  icon: IconName;
  text: string;
}

interface BenefitListProps {
  benefits: readonly Benefit[];
}

export function BenefitList({benefits}: BenefitListProps): ReactElement {
  return (
    <View style={styles.list}>
      {benefits.map(({icon, text}) => (
        <View key={text} style={styles.row}>
          <Icon name={icon} color="highlight" />
          <AppText style={styles.text}>{text}</AppText>
        </View>
      ))}
    </View>
  );
}
