// A browser makes room for its keyboard by itself.
export {
  View as AboveKeyboard,
  ScrollView as FormScrollView,
  ScrollView as SheetScrollView,
} from 'react-native';
