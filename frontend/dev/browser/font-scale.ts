import { type ReactNode, useSyncExternalStore } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

import type { DevStore } from '../dev-store';

/** The form of Text and TextInput in a browser: the result of `forwardRef`. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (fontScale === 1 || props.allowFontScaling === false) {
    return props;
  }
  const multiplier = Math.min(
    fontScale,
    props.maxFontSizeMultiplier ?? fontScale,
  );
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style ?? {});
  return {
    ...props,
    style: [
      props.style,
      fontSize !== undefined && { fontSize: fontSize * multiplier },
      lineHeight !== undefined && { lineHeight: lineHeight * multiplier },
    ],
  };
}

/**
 * Applies `DevState.fontScale` as a phone applies its text size setting. react-native-web always
 * reports a `fontScale` of 1, and ignores `allowFontScaling` and `maxFontSizeMultiplier`.
 */
export function simulateFontScale(store: DevStore): void {
  function getFontScale(): number {
    return store.getState().fontScale;
  }

  function updateDimensions(): void {
    Dimensions.get('window').fontScale = getFontScale();
  }

  updateDimensions();
  // This listener precedes the app's, so those receive the updated object.
  Dimensions.addEventListener('change', updateDimensions);
  store.subscribe(() => {
    if (Dimensions.get('window').fontScale !== getFontScale()) {
      visualViewport?.dispatchEvent(new Event('resize'));
    }
  });

  for (const component of [Text, TextInput]) {
    const forwardRefComponent = component as unknown as ForwardRefComponent;
    const { render } = forwardRefComponent;
    forwardRefComponent.render = function ScaledText(props, ref) {
      const fontScale = useSyncExternalStore(store.subscribe, getFontScale);
      return render(scaleTextProps(props, fontScale), ref);
    };
  }
}
