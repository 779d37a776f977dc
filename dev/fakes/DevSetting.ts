import {createNanoEvents} from 'nanoevents';

import type {Unsubscribe} from '../../src/device/subscription';

/** A value that a test or the dev panel changes, and a fake reads. */
export interface DevSetting<Value> {
  getValue(): Value;
  setValue(value: Value): void;
  onChange(listener: () => void): Unsubscribe;
}

export function createDevSetting<Value>(
  initialValue: Value,
): DevSetting<Value> {
  const events = createNanoEvents<{change(): void}>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      events.emit('change');
    },
    onChange: listener => events.on('change', listener),
  };
}
