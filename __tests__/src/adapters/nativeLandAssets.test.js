import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

import { createNativeLandAssets } from '../../../src/adapters/nativeLandAssets.js';

// `require.context` exists only in Metro.
jest.mock('../../../src/adapters/nativeLandAssetModules.js', () => ({
  findNativeLandAssetModule: (fileName) => (fileName === 'index' ? 1 : null),
}));

test('reads a bundled file from its local copy', async () => {
  const localFile = new File(Paths.cache, 'asset.geodata');
  await localFile.write('{"chunks":[]}');
  jest
    .spyOn(Asset, 'fromModule')
    .mockReturnValue({ downloadAsync: async () => ({ localUri: localFile.uri }) });
  expect(await createNativeLandAssets().readText('index')).toBe('{"chunks":[]}');
});

test('resolves to null for a file that is not bundled', async () => {
  expect(await createNativeLandAssets().readText('chunk_0')).toBeNull();
});
