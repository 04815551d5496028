// A browser makes room for its keyboard by itself.
export { View as AboveKeyboard, ScrollView as FormScrollView } from 'react-native';
