import { render, screen, userEvent } from '@testing-library/react-native';
import { Button } from './Button';

test.each([
  ['takes a press', {}, 1],
  ['ignores a press while busy', { busy: true }, 0],
  ['ignores a press while disabled', { disabled: true }, 0],
])('a button %s', async (_, props, presses) => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} {...props} />);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(onPress).toHaveBeenCalledTimes(presses);
});
