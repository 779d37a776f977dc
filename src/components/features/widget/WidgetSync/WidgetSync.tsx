import {useEffect} from 'react';

import {useDeviceServices} from '../../../../hooks/useDeviceServices';
import {useWidgetTexts} from '../../../../hooks/widget/useWidgetTexts';
import {ignoreFailure} from '../../../../services/errors/ignoreFailure';
import {useWidgetTap} from './useWidgetTap';

export function WidgetSync(): null {
  const {widget} = useDeviceServices();
  const texts = useWidgetTexts();

  useEffect(() => {
    // A failed update is repeated at the next change or launch.
    widget.setAffirmations(texts).catch(ignoreFailure);
  }, [widget, texts]);
  useWidgetTap();

  return null;
}
