import {createDevSetting, type DevSetting} from '../fakes/DevSetting';

/** A dev setting that survives a page reload. */
export function createStoredSetting<Value>(
  name: string,
  initialValue: Value,
): DevSetting<Value> {
  const key = `dev:${name}`;
  const storedJson = localStorage.getItem(key);
  const setting = createDevSetting<Value>(
    storedJson === null ? initialValue : JSON.parse(storedJson),
  );
  setting.onChange(() =>
    localStorage.setItem(key, JSON.stringify(setting.getValue())),
  );
  return setting;
}
