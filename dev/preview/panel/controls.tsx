import {
  type PropsWithChildren,
  type ReactElement,
  useSyncExternalStore,
} from 'react';

import type {DeviceServices} from '../../../src/device/DeviceServices';
import {useAction} from '../../../src/hooks/useAction';
import type {DevSetting} from '../../fakes/DevSetting';

export interface SectionProps {
  services: DeviceServices;
}

export function Section({
  title,
  children,
}: PropsWithChildren<{title: string}>): ReactElement {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface SettingSelectProps<Value extends string> {
  label: string;
  setting: DevSetting<Value>;
  options: readonly Value[];
}

export function SettingSelect<Value extends string>({
  label,
  setting,
  options,
}: SettingSelectProps<Value>): ReactElement {
  const value = useSyncExternalStore(setting.onChange, setting.getValue);
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={event => setting.setValue(event.target.value as Value)}>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

interface ActionButtonProps {
  label: string;
  onPress(): Promise<unknown>;
}

export function ActionButton({
  label,
  onPress,
}: ActionButtonProps): ReactElement {
  const action = useAction(onPress);
  return (
    <>
      <button disabled={action.isPending} onClick={() => action.run()}>
        {label}
      </button>
      {action.error && <p role="alert">{action.error.message}</p>}
    </>
  );
}
