import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from './Touchable';

jest.mock('react-native-reanimated', () => ({ useReducedMotion: () => true }));

let timeStamp = 0;

beforeEach(() => {
  timeStamp += 10_000;
});

function tapControl(label, { delayMs = 0, pageY = 100 } = {}) {
  timeStamp += delayMs;
  fireEvent.press(screen.getByLabelText(label), { timeStamp, nativeEvent: { pageX: 100, pageY } });
}

function renderControls(props = {}) {
  const onPress = jest.fn();
  render(
    <>
      <Touchable aria-label="First" onPress={onPress} {...props} />
      <Touchable aria-label="Second" onPress={onPress} />
    </>,
  );
  return onPress;
}

it('ignores the second tap of a double tap on another control', () => {
  const onPress = renderControls();

  tapControl('First');
  tapControl('Second', { delayMs: 150 });

  expect(onPress).toHaveBeenCalledTimes(1);
});

it.each([
  ['after the timeout', { delayMs: 300 }],
  ['at another position', { delayMs: 150, pageY: 160 }],
])('accepts a second tap %s', (_description, secondTap) => {
  const onPress = renderControls();

  tapControl('First');
  tapControl('Second', secondTap);

  expect(onPress).toHaveBeenCalledTimes(2);
});

it('accepts a double tap on a repeatable control', () => {
  const onPress = renderControls({ isRepeatable: true });

  tapControl('First');
  tapControl('First', { delayMs: 150 });

  expect(onPress).toHaveBeenCalledTimes(2);
});
