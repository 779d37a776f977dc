import type {ReactElement} from 'react';

import {CoverCard, IconButton} from '../../../components/ui';
import {usePlayReset} from '../../../hooks/catalog/usePlayReset';

/** Leads Home while the account has no program access. */
export function ResetCard(): ReactElement {
  const playReset = usePlayReset();
  return (
    <CoverCard
      size="large"
      artwork={{modality: 'meditation', seed: 'pause', scene: 'lake'}}
      overline="Always free"
      title="A minute to steady yourself"
      subtitle="A short spoken reset"
      onPress={() => playReset()}
      trailing={
        <IconButton
          icon="play"
          variant="primary"
          size="large"
          accessibilityLabel="Start a short reset"
          onPress={() => playReset()}
        />
      }
    />
  );
}
