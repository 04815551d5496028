import { render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { SheetScrollView } from './keyboard';

test('once the keyboard has shortened a sheet, it scrolls to the focused field’s label', () => {
  const field = { measureLayout: (_within, answer) => answer(20, 400, 350, 48) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  render(<SheetScrollView />);
  const [event, hear] = KeyboardEvents.addListener.mock.lastCall;
  expect(event).toBe('keyboardDidShow');
  hear();
  expect(screen.UNSAFE_getByType(ScrollView).instance.scrollTo).toHaveBeenCalledWith({ y: 368 });
});
