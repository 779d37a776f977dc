const MATCH_STATEMENT = /^( *)match \/(\S+) \{/gm;
const DATABASE_PREFIX = 'databases/{database}/documents/';

/** `users/owner/ledger/id` gives `users/ledger`. */
export function getCollectionName(documentPath: string) {
  return documentPath
    .split('/')
    .filter((_, index) => index % 2 === 0)
    .join('/');
}

/** The collection of each `match` statement. Indentation tells which statements are nested. */
export function listRuleCollections(rulesSource: string) {
  let ancestors: {indentWidth: number; path: string}[] = [];
  const documentPaths: string[] = [];
  for (const [, indent, path] of rulesSource.matchAll(MATCH_STATEMENT)) {
    ancestors = [
      ...ancestors.filter(({indentWidth}) => indentWidth < indent.length),
      {indentWidth: indent.length, path},
    ];
    documentPaths.push(ancestors.map(ancestor => ancestor.path).join('/'));
  }
  return documentPaths
    .filter(documentPath => documentPath.startsWith(DATABASE_PREFIX))
    .map(documentPath =>
      getCollectionName(documentPath.slice(DATABASE_PREFIX.length)),
    );
}
