import FastImage from '@d11/react-native-fast-image';

import type { ImageCache } from './imageCache';

export const phoneImageCache: ImageCache = {
  async clearImages() {
    await Promise.all([
      FastImage.clearMemoryCache(),
      FastImage.clearDiskCache(),
    ]);
  },
};
