import {formatTypography} from '../../services/format/formatTypography';
import {selectWidgetTexts} from '@sotto/domain/widget';
import {shallowEqual} from 'react-redux';

import {useAppSelector} from '../../store/typedHooks';

/** The result keeps its identity until a text or the order changes. */
export function useWidgetTexts(): string[] {
  return useAppSelector(
    state =>
      selectWidgetTexts(state.account.affirmations).map(formatTypography),
    shallowEqual,
  );
}
