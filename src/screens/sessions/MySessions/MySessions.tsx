import {MODALITIES, MODALITY_LABELS} from '@sotto/domain/scripts';
import {type ReactElement, useCallback, useState} from 'react';

import {SessionMenu} from '../../../components/features/sessions/SessionMenu';
import {Screen, TabHeader} from '../../../components/layout';
import {ChipRow, IconButton} from '../../../components/ui';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {ROUTES} from '../../../navigation/routes';
import {NO_FILTER} from '../../../services/sessions/sessionQueries';
import type {SessionSummary} from '../../../services/sessions/sessionSummary';
import {FilterChip} from './FilterChip';
import {SessionList} from './SessionList';

const MODALITY_OPTIONS = [
  {value: null, label: 'All types'},
  ...MODALITIES.map(value => ({value, label: MODALITY_LABELS[value]})),
];

const STATUS_OPTIONS = [
  {value: null, label: 'Any status'},
  {value: 'ready', label: 'Ready'},
  {value: 'rendering', label: 'Voicing'},
  {value: 'draft', label: 'Drafts'},
  {value: 'failed', label: 'Couldn’t finish'},
] as const;

export function MySessions(): ReactElement {
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState(NO_FILTER);
  const [menu, setMenu] = useState<{
    session: SessionSummary;
    isVisible: boolean;
  } | null>(null);
  const openMenu = useCallback(
    (session: SessionSummary) => setMenu({session, isVisible: true}),
    [],
  );

  const header = (
    <>
      <TabHeader
        title="My sessions"
        trailing={
          <IconButton
            icon="plus"
            accessibilityLabel="New session"
            onPress={() => navigation.navigate(ROUTES.CREATE)}
          />
        }
      />
      <ChipRow isScrollable>
        <FilterChip
          title="Type"
          options={MODALITY_OPTIONS}
          value={filter.modality}
          onSelect={modality => setFilter({...filter, modality})}
        />
        <FilterChip
          title="Status"
          options={STATUS_OPTIONS}
          value={filter.status}
          onSelect={status => setFilter({...filter, status})}
        />
      </ChipRow>
    </>
  );

  return (
    <Screen isTab isScrollable={false} hasGutter={false} header={header}>
      <SessionList
        key={`${filter.modality}-${filter.status}`}
        filter={filter}
        onClearFilter={() => setFilter(NO_FILTER)}
        onOpenMenu={openMenu}
      />
      {menu && (
        <SessionMenu
          key={menu.session.id}
          {...menu}
          onClose={() => setMenu({...menu, isVisible: false})}
        />
      )}
    </Screen>
  );
}
