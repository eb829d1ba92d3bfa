import FastImage from '@d11/react-native-fast-image';

import { phoneImageCache } from './phoneImageCache';

jest.mock('@d11/react-native-fast-image', () => ({
  clearDiskCache: jest.fn(),
  clearMemoryCache: jest.fn(),
}));

test('clears the disk cache and the memory cache', async () => {
  await phoneImageCache.clearImages();

  expect(FastImage.clearDiskCache).toHaveBeenCalledTimes(1);
  expect(FastImage.clearMemoryCache).toHaveBeenCalledTimes(1);
});
