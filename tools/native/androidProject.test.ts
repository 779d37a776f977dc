import path from 'node:path';

import {WIDGET_ROTATION_INTERVAL_MS, WIDGET_URL} from '@sotto/domain/widget';
import {expect, test} from 'vitest';

import {
  listCaptures,
  listNativeFiles,
  listProjectFiles,
  readProjectFile,
} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const RESOURCE_DIRECTORIES = [
  `${MAIN_DIRECTORY}/res`,
  'node_modules/react-native-android-widget/android/src/main/res',
];

const manifest = readProjectFile(`${MAIN_DIRECTORY}/AndroidManifest.xml`);

/** Gives names such as `drawable/launch_logo` and `string/app_name`. */
function listResourceNames(filePath: string): string[] {
  const {dir: directory, name} = path.parse(filePath);
  const [resourceType] = path.basename(directory).split('-');
  if (resourceType !== 'values') {
    return [`${resourceType}/${name}`];
  }
  return [...readProjectFile(filePath).matchAll(/<(\w+) name="(\w+)"/g)].map(
    ([, valueType, valueName]) => `${valueType}/${valueName}`,
  );
}

const resourceNames =
  RESOURCE_DIRECTORIES.flatMap(listProjectFiles).flatMap(listResourceNames);

// AppCompat defines the resources whose names start with abc_.
const referencedNames = listNativeFiles(/^android\/.+\.xml$/).flatMap(
  filePath => listCaptures(readProjectFile(filePath), /@(\w+\/(?!abc_)\w+)/g),
);

test.each([...new Set(referencedNames)])(
  'the referenced resource %s exists',
  name => {
    expect(resourceNames).toContain(name);
  },
);

test('the icon that notifications name exists', () => {
  const [iconName] = listCaptures(
    readProjectFile('src/device/native/push.ts'),
    /smallIcon: '(\w+)'/g,
  );

  expect(resourceNames).toContain(`drawable/${iconName}`);
});

test.each(listCaptures(manifest, /android:name="\.(\w+)"/g))(
  'the manifest’s class %s exists',
  className => {
    expect(
      readProjectFile(`${MAIN_DIRECTORY}/java/app/sotto/${className}.kt`),
    ).toContain(`class ${className} `);
  },
);

test('the entry that a debug build requests exists', () => {
  const source = readProjectFile(
    `${MAIN_DIRECTORY}/java/app/sotto/MainApplication.kt`,
  );
  const [modulePath] = listCaptures(source, /jsMainModulePath = "(.+)"/g);

  expect(listProjectFiles('dev/phone')).toContain(`${modulePath}.tsx`);
});

test('the activity accepts WIDGET_URL', () => {
  const [scheme, host] = WIDGET_URL.split('://');

  expect(manifest).toContain(
    `android:host="${host}" android:scheme="${scheme}"`,
  );
});

test('the widget updates every WIDGET_ROTATION_INTERVAL_MS', () => {
  expect(
    readProjectFile(`${MAIN_DIRECTORY}/res/xml/affirmation_widget.xml`),
  ).toContain(`updatePeriodMillis="${WIDGET_ROTATION_INTERVAL_MS}"`);
});
