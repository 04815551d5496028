import { useWindowDimensions } from 'react-native';
import { BREAKPOINT } from '@/theme';

interface Layout {
  /** The smallest phones, and any phone with large text. */
  cramped: boolean;
  hasSidebar: boolean;
  hasPane: boolean;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  return {
    cramped: width < BREAKPOINT.roomy,
    hasSidebar: width >= BREAKPOINT.sidebar,
    hasPane: width >= BREAKPOINT.pane,
  };
}
