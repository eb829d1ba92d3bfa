import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';

import { AppText } from './AppText';

function renderOnAndroid(fontScale) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
  render(
    <AppText variant="heading" maxFontSizeMultiplier={1.5}>
      Tonight
    </AppText>,
  );
  return screen.getByText('Tonight');
}

afterEach(() => jest.restoreAllMocks());

test('caps the line height with the font size on Android', () => {
  const text = renderOnAndroid(2);

  expect(text).toHaveStyle({ fontSize: 30, lineHeight: 36 });
  expect(text).toHaveProp('allowFontScaling', false);
});

test('leaves scaling below the cap to Android', () => {
  const text = renderOnAndroid(1.3);

  expect(text).toHaveStyle({ fontSize: 20, lineHeight: 24 });
  expect(text).toHaveProp('allowFontScaling', true);
});
