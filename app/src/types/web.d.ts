import 'react-native';

// Props that react-native-web understands and phones ignore.
declare module 'react-native' {
  interface ViewProps {
    onContextMenu?: (event: import('react').MouseEvent<HTMLElement>) => void;
    'aria-current'?: boolean | 'page' | 'step';
  }

  interface TextProps {
    href?: string;
    hrefAttrs?: { target: '_blank'; rel: string };
    'aria-level'?: number;
  }

  interface TextStyle {
    textWrapStyle?: 'balance';
  }

  interface TextInputProps {
    'aria-invalid'?: boolean;
    'aria-describedby'?: string;
  }
}
