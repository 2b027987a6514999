import {render, screen} from '@testing-library/react-native';
import {Dimensions, Platform, StyleSheet} from 'react-native';
import {AppText} from './AppText';

const initialWindow = Dimensions.get('window');

/** Renders Baloo 2, whose natural line height at this size is 32. */
function renderText(fontScale: number, props = {}) {
  Dimensions.set({window: {...initialWindow, fontScale}});
  render(
    <AppText variant="title" style={{fontSize: 20, lineHeight: 26}} {...props}>
      Începe și tu
    </AppText>,
  );
  return screen.getByText('Începe și tu');
}

afterEach(() => jest.restoreAllMocks());

describe('font scaling', () => {
  it('scales the font size and the line height by the same factor', () => {
    expect(renderText(1.25)).toHaveStyle({fontSize: 25, lineHeight: 32.5});
  });

  it.each([
    ['lesson', 40],
    ['title', 26],
  ])('at font scale 2 sets %s text of size 20 at %i', (variant, fontSize) => {
    expect(renderText(2, {variant})).toHaveStyle({fontSize});
  });

  it('limits the line height as well as the font size to maxFontSizeMultiplier', () => {
    expect(renderText(2, {maxFontSizeMultiplier: 1})).toHaveStyle({
      fontSize: 20,
      lineHeight: 26,
    });
  });

  it('ignores the font scale when allowFontScaling is false', () => {
    expect(renderText(2, {allowFontScaling: false})).toHaveStyle({
      fontSize: 20,
    });
  });

  it('stops the platform from scaling the text a second time', () => {
    expect(renderText(2)).toHaveProp('allowFontScaling', false);
  });
});

describe('a line height below the natural one', () => {
  it.each([
    ['ios', 'paddingTop'],
    ['android', 'paddingBottom'],
  ] as const)('gets half the difference on %s as %s', (platform, property) => {
    jest.replaceProperty(Platform, 'OS', platform);
    expect(renderText(1)).toHaveStyle({[property]: 3, marginBottom: -3});
  });
});

it('adds no padding when the line height exceeds the natural one', () => {
  const text = renderText(1, {style: {fontSize: 20, lineHeight: 40}});
  expect(StyleSheet.flatten(text.props.style).paddingTop).toBe(0);
});
