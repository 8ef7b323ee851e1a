import { Asset } from 'expo-asset';

import type { FileSharer } from '@/types/device';

import { type SharedFile, useSystemUi } from './systemUi';

function openShareSheet(file: Omit<SharedFile, 'close'>): Promise<void> {
  return new Promise((resolve) => {
    function close(): void {
      useSystemUi.setState({ sharedFile: null });
      resolve();
    }
    useSystemUi.setState({ sharedFile: { ...file, close } });
  });
}

export const fileSharer: FileSharer = {
  async shareCsv(fileName, text) {
    const url = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
    await openShareSheet({ fileName, url, text });
    URL.revokeObjectURL(url);
  },
  shareImage: (fileName, assetModule) =>
    openShareSheet({ fileName, url: Asset.fromModule(assetModule).uri }),
};
