import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharer } from '@/types/device';

/** A shared file stays in the cache: the receiving app may read it after the sheet has closed. */
export const fileSharer: FileSharer = {
  async shareCsv(fileName, content) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    // Written as bytes, so that no native string conversion can drop the byte order mark.
    file.write(new TextEncoder().encode(content));
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },

  async shareImage(fileName, assetModule) {
    // In an Android release build, `fromModule` marks an image as downloaded although its
    // `localUri` is a drawable resource name. A new `Asset` extracts that resource to a file.
    const { name, type, hash, uri } = Asset.fromModule(assetModule);
    const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
    if (!localUri) throw new Error(`Asset has no localUri after downloadAsync: uri=${uri}`);
    const file = new File(Paths.cache, fileName);
    await new File(localUri).copy(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
};
