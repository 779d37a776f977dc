export function CatalogSync(): null {
  return null;
}
