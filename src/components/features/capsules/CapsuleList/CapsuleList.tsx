import type {ListRenderItemInfo} from '@shopify/flash-list';
import type {Capsule} from '@sotto/domain/capsules';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {ScreenList, Stack} from '../../../layout';
import {Button, SectionHeader} from '../../../ui';
import {CapsuleRow} from './CapsuleRow';
import {ListHeader, ListPlaceholder} from './ListStates';
import {styles} from './styles';
import {useCapsuleList} from './useCapsuleList';

const SECTION_TITLES: Record<Capsule['status'], string> = {
  delivered: 'Ready to open',
  sealed: 'Sealed',
  opened: 'Opened',
};

export function CapsuleList(): ReactElement {
  const list = useCapsuleList();
  const {capsules} = list;

  function renderCapsule({
    item,
    index,
  }: ListRenderItemInfo<Capsule>): ReactElement {
    const isSectionStart = capsules[index - 1]?.status !== item.status;
    const isLastSealed =
      item.status === 'sealed' && capsules[index + 1]?.status !== 'sealed';
    return (
      <Stack gap="md" style={styles.item}>
        {isSectionStart && (
          <View style={styles.heading}>
            <SectionHeader title={SECTION_TITLES[item.status]} />
          </View>
        )}
        <CapsuleRow capsule={item} />
        {isLastSealed && list.hasMoreSealed && (
          <Button
            label="Show later letters"
            variant="tonal"
            isSmall
            onPress={list.loadMoreSealed}
          />
        )}
      </Stack>
    );
  }

  return (
    <ScreenList
      data={capsules}
      keyExtractor={capsule => capsule.id}
      renderItem={renderCapsule}
      onEndReached={list.loadMoreArrived}
      ListHeaderComponent={<ListHeader {...list} />}
      placeholder={<ListPlaceholder {...list} />}
    />
  );
}
