import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '../../constants/theme';
import { useServices } from '../../store/session/useServices';

interface ImageProps {
  /** An absolute URL, a path on the server, or a bundled image. */
  source: string | number;
  onError?: () => void;
}

const FADE_TIMING = {
  duration: motion.imageFadeMs,
  reduceMotion: ReduceMotion.Never,
};

function resolveSource(source: string | number, serverUrl: string) {
  if (typeof source !== 'string') {
    return source;
  }
  return { uri: source.startsWith('/') ? `${serverUrl}${source}` : source };
}

/**
 * A decorative image that covers its parent and fades in once loaded. In a
 * recycled list cell, give it `key={source}` so that the last image goes.
 */
export function Image({ source, onError }: ImageProps) {
  const { nativeViews, serverUrl } = useServices();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
      <nativeViews.Image
        source={resolveSource(source, serverUrl)}
        onLoad={() => opacity.set(withTiming(1, FADE_TIMING))}
        onError={onError}
      />
    </Animated.View>
  );
}
