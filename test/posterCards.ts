import { screen } from '@testing-library/react-native';

/** Returns the title names of the rendered poster cards, in order. */
export function getCardNames(): string[] {
  return screen
    .queryAllByTestId('poster-card')
    .map(card => card.props.accessibilityLabel.split(',')[0]);
}
