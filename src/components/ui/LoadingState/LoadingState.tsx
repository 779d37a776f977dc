import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';

import {Notice} from '../Notice';
import {Skeleton, type SkeletonProps} from '../Skeleton';
import {styles} from './styles';

const RETRY_DELAY_MS = 10_000;

interface LoadingStateProps extends SkeletonProps {
  onRetry: () => void;
  accessibilityLabel?: string;
  /** Replaces the default skeleton, for content of mixed shapes. */
  children?: ReactNode;
}

export function LoadingState({
  onRetry,
  accessibilityLabel = 'Loading',
  children,
  ...skeletonProps
}: LoadingStateProps): ReactElement {
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (isSlow) {
      return;
    }
    const timer = setTimeout(() => setIsSlow(true), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isSlow]);

  function handleRetry(): void {
    setIsSlow(false);
    onRetry();
  }

  return (
    <View style={styles.stack}>
      {isSlow && (
        <Notice
          icon="hourglass"
          message="This is taking longer than usual."
          action={{label: 'Try again', onPress: handleRetry}}
        />
      )}
      <View
        accessible
        role="progressbar"
        aria-label={accessibilityLabel}
        aria-busy
        style={styles.stack}>
        {children ?? <Skeleton {...skeletonProps} />}
      </View>
    </View>
  );
}
