import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { TYPOGRAPHY } from '../theme/scales';
import { ThemedText } from './ThemedText';

it.each([
  [false, TYPOGRAPHY.body.lineHeight],
  [true, undefined],
])('with adjustsFontSizeToFit %p has the line height %p', (adjustsFontSizeToFit, expected) => {
  render(<ThemedText adjustsFontSizeToFit={adjustsFontSizeToFit}>7.20</ThemedText>);

  expect(StyleSheet.flatten(screen.getByText('7.20').props.style).lineHeight).toBe(expected);
});
