import { act, render, screen } from '@testing-library/react-native';

import { Correction } from './Correction';

const STRUCK_STYLE = { textDecorationLine: 'line-through' };

async function renderCorrection(original, corrected) {
  render(<Correction item={{ original, corrected, confirmed: true }} language="en" />);
  // Icon sets state once its font has loaded.
  await act(async () => {});
}

test('a replacement strikes through the original', async () => {
  await renderCorrection('a apple', 'an apple');

  expect(screen.getByText('a apple')).toHaveStyle(STRUCK_STYLE);
});

test('a word insertion does not strike through the original', async () => {
  await renderCorrection('go school', 'go to school');

  expect(screen.getByText('go school')).not.toHaveStyle(STRUCK_STYLE);
});
