import * as fileSystem from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import type {Sharing} from '../sharing';

export function createNativeSharing(): Sharing {
  // On Android, the library's FileProvider serves the caches directory but not the documents directory.
  const directory = `${fileSystem.CachesDirectoryPath}/sharing`;
  return {
    async shareFile({name, mimeType, text}) {
      const path = `${directory}/${name}`;
      await fileSystem.mkdir(directory);
      await fileSystem.writeFile(path, text);
      await Share.open({
        url: `file://${path}`,
        type: mimeType,
        failOnCancel: false,
      });
    },
    async removeSharedFiles() {
      if (await fileSystem.exists(directory)) {
        await fileSystem.unlink(directory);
      }
    },
  };
}
