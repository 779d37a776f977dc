import {createRequire} from 'node:module';

import {XMLValidator} from 'fast-xml-parser';
import {parse as parsePlist} from 'plist';
import {beforeAll, describe, expect, test} from 'vitest';
import {Language, Parser} from 'web-tree-sitter';

import {listNativeFiles, readProjectFile} from './projectFiles';

const {resolve: resolveModule} = createRequire(__filename);

beforeAll(() => Parser.init());

describe.each([
  ['swift', /\.swift$/],
  ['kotlin', /\.kt$/],
  ['ruby', /(Podfile|\.podspec)$/],
])('%s', (languageName, filePattern) => {
  let parser: Parser;

  beforeAll(async () => {
    const grammarPath = resolveModule(
      `tree-sitter-wasms/out/tree-sitter-${languageName}.wasm`,
    );
    parser = new Parser().setLanguage(await Language.load(grammarPath));
  });

  test('a syntax error is detected', () => {
    expect(parser.parse('class Sample { run(')?.rootNode.hasError).toBe(true);
  });

  test.each(listNativeFiles(filePattern))('%s parses', filePath => {
    const tree = parser.parse(readProjectFile(filePath));

    expect(tree?.rootNode.toString()).not.toMatch(/\((ERROR|MISSING)/);
  });
});

test.each(listNativeFiles(/\.(xml|xcscheme|plist|entitlements|xcprivacy)$/))(
  '%s is well-formed XML',
  filePath => {
    expect(XMLValidator.validate(readProjectFile(filePath))).toBe(true);
  },
);

test.each(listNativeFiles(/\.(plist|entitlements|xcprivacy)$/))(
  '%s is a property list',
  filePath => {
    expect(
      Object.keys(parsePlist(readProjectFile(filePath)) ?? {}),
    ).not.toEqual([]);
  },
);
