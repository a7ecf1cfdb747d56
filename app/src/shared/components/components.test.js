import Ionicons from '@expo/vector-icons/Ionicons';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { i18n } from '../i18n';
import { joinHangulWords } from './hangul';

import { Button, Stepper, Text, TextField } from '.';

beforeAll(() => Ionicons.loadFont());

test.each([
  ['en', 'Hello', 'Montserrat-Regular'],
  ['en', 'Say 를', 'Pretendard-Regular'],
  ['ko', 'Hello', 'Pretendard-Regular'],
])('in the %s interface, "%s" is set in %s', async (language, text, fontFamily) => {
  await i18n.changeLanguage(language);

  render(<Text>{text}</Text>);

  expect(screen.getByText(text)).toHaveStyle({ fontFamily });
});

test('word joiners go inside Korean words only', () => {
  expect(joinHangulWords('3번 기차를 bus').replaceAll('\u2060', '+')).toBe('3+번 기+차+를 bus');
});

test('a loading button ignores presses', () => {
  const onPress = jest.fn();
  render(<Button label="Send" isLoading onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Send', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test('a stepper at its maximum can only decrease', () => {
  const onChange = jest.fn();
  render(<Stepper label="Loops" value={10} min={1} max={10} onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: 'Increase' }));
  fireEvent.press(screen.getByRole('button', { name: 'Decrease' }));

  expect(onChange.mock.calls).toEqual([[9]]);
});

test('a password can be revealed', () => {
  render(<TextField label="Password" isPassword value="secret" />);

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password').props.secureTextEntry).toBe(false);
});

test('the character counter counts an emoji once, as the server does', () => {
  render(<TextField label="Note" value="🍎a" characterLimit={5} />);

  expect(screen.getByText('2 / 5')).toBeOnTheScreen();
});
