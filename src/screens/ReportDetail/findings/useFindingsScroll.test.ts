import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { useFindingsScroll } from './useFindingsScroll';

it.each([
  ['keyboardDidShow', [[{ y: 200 }]]],
  ['keyboardDidHide', []],
])('after %s, a layout change above the focused field scrolls to %j', (event, expectedCalls) => {
  const { result } = renderHook(useFindingsScroll);
  act(() => result.current.fieldProps.onFocusChange(true));
  act(() => DeviceEventEmitter.emit(event, { endCoordinates: { height: 300 } }));
  const scrollTo = jest.fn();
  result.current.scrollRef.current = { scrollTo };

  act(() => result.current.onSectionLayout({ nativeEvent: { layout: { y: 200 } } }));

  expect(scrollTo.mock.calls).toEqual(expectedCalls);
});
