import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';

import {CapsuleList} from '../../../components/features/capsules/CapsuleList';
import {Screen, TabHeader} from '../../../components/layout';
import {Chip, ChipRow} from '../../../components/ui';
import type {TabParamList} from '../../../navigation/routes';
import {ReflectionList} from './ReflectionList';

const SECTIONS = [
  {section: 'reflections', label: 'Reflections'},
  {section: 'capsules', label: 'Time capsules'},
] as const;

export function Journal({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Journal'>): ReactElement {
  const currentSection = route.params?.section ?? 'reflections';
  return (
    <Screen
      isTab
      isScrollable={false}
      hasGutter={false}
      header={
        <>
          <TabHeader title="Journal" />
          <ChipRow isScrollable>
            {SECTIONS.map(({section, label}) => (
              <Chip
                key={section}
                label={label}
                isSelected={section === currentSection}
                onPress={() => navigation.setParams({section})}
              />
            ))}
          </ChipRow>
        </>
      }>
      {currentSection === 'capsules' ? <CapsuleList /> : <ReflectionList />}
    </Screen>
  );
}
