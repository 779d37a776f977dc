import {createNanoEvents} from 'nanoevents';

import type {Unsubscribe} from '../device/subscription';

/** State that changes too often for the persisted store, in the shape that useSyncExternalStore reads. */
export class ObservableState<State extends object> {
  private readonly events = createNanoEvents<{change(): void}>();

  constructor(public current: State) {}

  update(changes: Partial<State>): void {
    this.current = {...this.current, ...changes};
    this.events.emit('change');
  }

  readonly subscribe = (listener: () => void): Unsubscribe =>
    this.events.on('change', listener);
}
