import {expect, test} from 'vitest';

import domainPackage from '../../domain/package.json';
import functionsPackage from '../../functions/package.json';
import appPackage from '../../package.json';
import {LIBRARIES} from '.';

test('libraries.json lists exactly the runtime dependencies', () => {
  const expectedNames = [appPackage, domainPackage, functionsPackage]
    .flatMap(({dependencies}) => Object.keys(dependencies))
    .filter(name => !name.startsWith('@sotto/'));

  expect(new Set(LIBRARIES.map(({name}) => name))).toEqual(
    new Set(expectedNames),
  );
});
