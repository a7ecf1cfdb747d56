import { fireEvent, render, screen } from '@testing-library/react-native';

import { TargetText, WordPressContext } from './TargetText';

test('a press on a word reports the word without its punctuation', () => {
  const onWordPress = jest.fn();
  render(<TargetText text="I didn't go, sorry." language="en" onWordPress={onWordPress} />);

  fireEvent.press(screen.getByText("didn't"));

  expect(onWordPress).toHaveBeenCalledWith({
    word: "didn't",
    text: "I didn't go, sorry.",
    index: 2,
    language: 'en',
  });
});

test('the handler can come from the context', () => {
  const onWordPress = jest.fn();
  render(
    <WordPressContext value={onWordPress}>
      <TargetText text="I went home." language="en" />
    </WordPressContext>,
  );

  fireEvent.press(screen.getByText('went'));

  expect(onWordPress).toHaveBeenCalledWith(expect.objectContaining({ word: 'went' }));
});
