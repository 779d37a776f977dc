import type {Sharing} from '../../../src/device/sharing';

/** Downloads the file in place of the share sheet. */
export function createPreviewSharing(): Sharing {
  const fileUrls: string[] = [];
  return {
    async shareFile({name, mimeType, text}) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], {type: mimeType}));
      link.download = name;
      link.click();
      fileUrls.push(link.href);
    },
    async removeSharedFiles() {
      fileUrls.splice(0).forEach(url => URL.revokeObjectURL(url));
    },
  };
}
