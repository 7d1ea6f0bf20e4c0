import { useWindowDimensions } from 'react-native';
import { breakpoint, space, textGrowth } from '../theme/tokens';

export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  const isTablet = width >= breakpoint.tablet;
  return {
    width,
    isTablet,
    twoPanes: width >= breakpoint.twoPanes,
    largeText: fontScale > textGrowth.fixed,
    gutter: isTablet ? space.xl : space.lg,
  };
}
