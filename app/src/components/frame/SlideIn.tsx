import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, Platform, type ViewProps } from 'react-native';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { MOTION_MS } from '@/theme';

/** Rises a little as it appears, unless the user asks for less motion. */
export function SlideIn({ style, ...rest }: ViewProps): ReactNode {
  const reduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(reduced ? 0 : 12));

  useEffect(() => {
    const rise = Animated.timing(translateY, {
      toValue: 0,
      duration: MOTION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    rise.start();
    return () => rise.stop();
  }, [translateY]);

  return <Animated.View style={[style, { transform: [{ translateY }] }]} {...rest} />;
}
