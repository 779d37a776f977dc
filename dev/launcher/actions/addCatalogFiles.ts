import {seedCatalogFiles} from '../../seed/catalog/seedCatalogFiles';

export async function addCatalogFiles({
  filePaths,
}: {
  filePaths: string[];
}): Promise<void> {
  await seedCatalogFiles(filePaths);
}
