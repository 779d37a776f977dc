import {memo, type ReactNode} from 'react';

interface FreezableContentProps {
  isFrozen: boolean;
  children: ReactNode;
}

/** Keeps its last children while `isFrozen`, since screens clear a sheet's data as it exits. */
export const FreezableContent = memo<FreezableContentProps>(
  ({children}) => children,
  (_previousProps, nextProps) => nextProps.isFrozen,
);
