import type {PropsWithChildren, ReactNode} from 'react';

export function PlaybackProvider({children}: PropsWithChildren): ReactNode {
  return children;
}
