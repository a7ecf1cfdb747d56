import Ionicons from '@expo/vector-icons/Ionicons';
import { render, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, ScrollView } from 'react-native';

import { setFontScale } from '../../../test/fontScale';

import { BottomSheet, Button, ConfirmDialog, Notice, Screen, TextField } from '.';

const announceMock = Platform.select({
  ios: AccessibilityInfo.announceForAccessibilityWithOptions,
  android: AccessibilityInfo.announceForAccessibility,
});

const listAnnouncements = () => announceMock.mock.calls.map(([text]) => text);

beforeAll(() => Ionicons.loadFont());
beforeEach(() => announceMock.mockClear());

test.each([
  ['error', ['Notice text']],
  ['primary', ['Notice text']],
  ['neutral', []],
])('a notice of tone %s announces %j', (tone, expectedAnnouncements) => {
  render(<Notice tone={tone} message="Notice text" />);

  expect(listAnnouncements()).toEqual(expectedAnnouncements);
});

test('a notice with a countdown is announced once', () => {
  render(<Notice tone="warning" title="Reconnecting" message="30 s" />);

  screen.rerender(<Notice tone="warning" title="Reconnecting" message="29 s" />);

  expect(listAnnouncements()).toEqual(['Reconnecting']);
});

test('a field announces its error', () => {
  render(<TextField label="Email" value="" />);

  screen.rerender(<TextField label="Email" value="" error="Enter your email" />);

  expect(listAnnouncements()).toEqual(['Enter your email']);
});

describe.each([
  ['Screen', Screen, { footer: <Button label="Send" /> }],
  ['BottomSheet', BottomSheet, { footer: <Button label="Send" /> }],
  ['ConfirmDialog', ConfirmDialog, { confirmLabel: 'Send' }],
])('the footer of a %s', (_name, Frame, footerProps) => {
  test.each([
    [1, false],
    [2, true],
  ])('at font scale %i, scrolls: %s', (fontScale, shouldScroll) => {
    setFontScale(fontScale);

    render(<Frame isVisible title="Title" {...footerProps} />);

    const scrolledButton = within(screen.UNSAFE_getByType(ScrollView)).queryByText('Send');
    expect(screen.getByText('Send')).toBeOnTheScreen();
    expect(scrolledButton !== null).toBe(shouldScroll);
  });
});
