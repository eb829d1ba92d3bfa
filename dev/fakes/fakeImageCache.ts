import type { ImageCache } from '../../src/services/imageCache/imageCache';

interface FakeImageCache extends ImageCache {
  getClearCount(): number;
}

export function createFakeImageCache(): FakeImageCache {
  let clearCount = 0;
  return {
    getClearCount: () => clearCount,
    async clearImages() {
      clearCount += 1;
    },
  };
}
