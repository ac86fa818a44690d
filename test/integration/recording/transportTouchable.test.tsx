import { act, render, screen } from '@testing-library/react-native';
import { TouchableWithoutFeedback } from 'react-native';

import { TransportTouchable } from '@/features/recording/transport/TransportTouchable';
import { PAINT_DELAY_MS } from '@/page/runAfterPaintDelay';
import { OPACITY } from '@/theme/metrics';

import { endTouch, startTouch } from '../../support/app/touchEvents';

const PRESSED_STYLE = { opacity: OPACITY.pressed };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderButton() {
  const onPress = jest.fn();
  render(
    <TransportTouchable
      label="Next"
      isDisabled={false}
      onPressIn={jest.fn()}
      onPress={onPress}
      style={null}
    >
      {null}
    </TransportTouchable>,
  );
  return { button: screen.getByRole('button', { name: 'Next' }), onPress };
}

test('a touch applies the pressed style', () => {
  const { button } = renderButton();

  startTouch(button);

  expect(button).toHaveStyle(PRESSED_STYLE);
});

test('the release calls onPress without a delay', () => {
  const { button, onPress } = renderButton();
  startTouch(button);
  expect(onPress).not.toHaveBeenCalled();

  endTouch(button);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('the pressed style ends after the paint delay', () => {
  const { button } = renderButton();
  startTouch(button);
  endTouch(button);
  expect(button).toHaveStyle(PRESSED_STYLE);

  act(() => jest.advanceTimersByTime(PAINT_DELAY_MS));

  expect(button).not.toHaveStyle(PRESSED_STYLE);
});

test("Android's touch sound is disabled", () => {
  renderButton();

  expect(screen.UNSAFE_getByType(TouchableWithoutFeedback).props.touchSoundDisabled).toBe(true);
});
