import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** React Native for Web exports its components as `forwardRef` objects. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

/** Enlarges text as a phone's text size setting does. React Native for Web has no such setting. */
export function emulateFontScale(fontScale: number): void {
  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) =>
      render({ ...props, style: [props.style, createScaledStyle(props, fontScale)] }, ref);
  }
}

function createScaledStyle(props: TextProps, fontScale: number) {
  const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
  const {
    fontSize,
    lineHeight,
    flex,
    flexShrink,
    minWidth = 0,
    maxWidth = '100%',
  } = StyleSheet.flatten([style]);
  return {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
    // A phone's flex defaults. The browser's would hide text that overflows or collapses there.
    minWidth,
    maxWidth,
    flexShrink: flexShrink ?? (flex ? 1 : 0),
  };
}
