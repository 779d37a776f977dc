import type {Sharing, TextFile} from '../../src/device/sharing';

interface FakeSharing extends Sharing {
  sharedFiles: TextFile[];
}

export function createFakeSharing(): FakeSharing {
  const sharing: FakeSharing = {
    sharedFiles: [],
    async shareFile(file) {
      sharing.sharedFiles.push(file);
    },
    async removeSharedFiles() {
      sharing.sharedFiles = [];
    },
  };
  return sharing;
}
