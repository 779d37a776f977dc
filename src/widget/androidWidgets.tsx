import type {ReactElement} from 'react';
import {requestWidgetUpdate} from 'react-native-android-widget';
import {z} from 'zod';

import type {KeyValueStorage} from '../device/storage';
import {
  readStoredValue,
  writeStoredValue,
} from '../services/storage/storedValue';
import {AffirmationWidget, type WidgetSize} from './AffirmationWidget';

/** The class name of the receiver in AndroidManifest.xml. */
const WIDGET_NAME = 'AffirmationWidget';
const TEXTS_KEY = 'widget:texts';

export async function renderStoredWidget(
  storage: KeyValueStorage,
  size: WidgetSize,
): Promise<ReactElement> {
  const texts = await readStoredValue(storage, TEXTS_KEY, z.array(z.string()));
  return (
    <AffirmationWidget texts={texts ?? []} size={size} nowMs={Date.now()} />
  );
}

export async function updateAndroidWidgets(
  storage: KeyValueStorage,
  texts: string[],
): Promise<void> {
  await writeStoredValue(storage, TEXTS_KEY, texts);
  await requestWidgetUpdate({
    widgetName: WIDGET_NAME,
    renderWidget: size => renderStoredWidget(storage, size),
  });
}
