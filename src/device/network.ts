import type {Unsubscribe} from './subscription';

export interface Network {
  isOnline(): boolean;
  onChange(listener: () => void): Unsubscribe;
}
