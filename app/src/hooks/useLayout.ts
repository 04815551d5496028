import { useWindowDimensions } from 'react-native';
import { BREAKPOINT } from '@/theme';

export function useLayout(): { hasSidebar: boolean; hasPane: boolean } {
  const { width } = useWindowDimensions();
  return { hasSidebar: width >= BREAKPOINT.sidebar, hasPane: width >= BREAKPOINT.pane };
}
