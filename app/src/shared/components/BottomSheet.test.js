import Ionicons from '@expo/vector-icons/Ionicons';
import { act, render, screen } from '@testing-library/react-native';

import { BottomSheet } from '.';

beforeAll(() => Ionicons.loadFont());

/** Calls a responder handler of the sheet's header with a touch at `pageY`. */
function sendTouch(handlerName, pageY) {
  let header = screen.getByRole('heading');
  while (!header.props.onResponderMove) header = header.parent;
  act(() => void header.props[handlerName]({ nativeEvent: { pageY } }));
}

test('a drag closes the sheet although its parent re-renders midway', () => {
  const onClose = jest.fn();
  const renderSheet = () => <BottomSheet isVisible title="Safety" onClose={() => onClose()} />;
  render(renderSheet());

  sendTouch('onResponderGrant', 500);
  sendTouch('onResponderMove', 560);
  screen.rerender(renderSheet());
  sendTouch('onResponderMove', 620);
  sendTouch('onResponderEnd', 620);

  expect(onClose).toHaveBeenCalledTimes(1);
});
