import { isAndroid } from './support/device';
import { startProcess } from './support/nativeModules';

const ASSET_MODULE = 1;
const PNG_BYTES = [0x89, 0x50, 0x4e, 0x47];

let native, fileSharer, File;

beforeEach(() => {
  native = startProcess();
  ({ fileSharer } = jest.requireActual('@/platform/fileSharer'));
  ({ File } = jest.requireActual('expo-file-system'));
});

function readLastSharedFile() {
  const [uri, options] = native.ExpoSharing.shareAsync.mock.lastCall;
  return { uri, ...options, bytes: [...new File(uri).bytesSync()] };
}

test('shareCsv replaces an earlier export with UTF-8 that keeps the byte order mark', async () => {
  await fileSharer.shareCsv('daymark-2026.csv', 'the longer content of an earlier export');
  await fileSharer.shareCsv('daymark-2026.csv', '\uFEFFé🏊');
  expect(readLastSharedFile()).toEqual({
    uri: 'file:///mock/cache/daymark-2026.csv',
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
    bytes: [0xef, 0xbb, 0xbf, 0xc3, 0xa9, 0xf0, 0x9f, 0x8f, 0x8a],
  });
});

test('shareCsv rejects without opening the share sheet when the write fails', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('ENOSPC');
  });
  await expect(fileSharer.shareCsv('daymark-2026.csv', 'place')).rejects.toThrow('ENOSPC');
  expect(native.ExpoSharing.shareAsync).not.toHaveBeenCalled();
});

test('shareCsv rejects when the share sheet fails to open', async () => {
  native.ExpoSharing.shareAsync.mockRejectedValue(new Error('ERR_SHARING_IN_PROGRESS'));
  await expect(fileSharer.shareCsv('daymark-2026.csv', 'place')).rejects.toThrow('IN_PROGRESS');
});

test('shareImage shares a bundled image of a release build as a named file, repeatedly', async () => {
  jest.requireActual('react-native').NativeModules.SourceCode.getConstants = () => ({
    scriptURL: isAndroid ? 'assets://index.android.bundle' : 'file:///mock/bundle/main.jsbundle',
  });
  native.ExpoAsset.downloadAsync.mockImplementation(async (uri) => {
    // A drawable resource name on Android, and a file inside the app bundle on iOS.
    expect(uri).toMatch(isAndroid ? /^\w+$/ : /^file:\/\/\/mock\/bundle\//);
    const file = new File(isAndroid ? 'file:///mock/cache/ExponentAsset-md5.png' : uri);
    file.create({ intermediates: true, overwrite: true });
    file.write(Uint8Array.from(PNG_BYTES));
    return file.uri;
  });

  await fileSharer.shareImage('daymark.png', ASSET_MODULE);
  await fileSharer.shareImage('daymark.png', ASSET_MODULE);
  expect(readLastSharedFile()).toEqual({
    uri: 'file:///mock/cache/daymark.png',
    mimeType: 'image/png',
    UTI: 'public.png',
    bytes: PNG_BYTES,
  });
});
