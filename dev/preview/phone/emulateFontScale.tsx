import {
  type ComponentType,
  createContext,
  type ReactElement,
  useContext,
} from 'react';
import {
  Dimensions,
  type ScaledSize,
  StyleSheet,
  type TextProps,
} from 'react-native';

type ScalableProps = Pick<
  TextProps,
  'allowFontScaling' | 'maxFontSizeMultiplier' | 'style'
>;

/** The unscaled values that nested text inherits. */
interface TextAttributes {
  allowFontScaling: boolean;
  /** 0 means no limit. */
  maxFontSizeMultiplier: number;
  fontSize: number;
  lineHeight?: number;
}

const TextAttributesContext = createContext<TextAttributes>({
  allowFontScaling: true,
  maxFontSizeMultiplier: 0,
  fontSize: 14,
});

function withFontScale(
  Component: ComponentType<ScalableProps>,
  fontScale: number,
): ComponentType<ScalableProps> {
  return function ScaledText(props): ReactElement {
    const inherited = useContext(TextAttributesContext);
    const style = StyleSheet.flatten(props.style);
    const attributes: TextAttributes = {
      allowFontScaling: props.allowFontScaling ?? inherited.allowFontScaling,
      maxFontSizeMultiplier:
        props.maxFontSizeMultiplier ?? inherited.maxFontSizeMultiplier,
      fontSize: style?.fontSize ?? inherited.fontSize,
      lineHeight: style?.lineHeight ?? inherited.lineHeight,
    };
    const scale = attributes.allowFontScaling
      ? Math.min(fontScale, attributes.maxFontSizeMultiplier || Infinity)
      : 1;
    const scaledStyle = {
      fontSize: attributes.fontSize * scale,
      lineHeight: attributes.lineHeight && attributes.lineHeight * scale,
    };

    return (
      <TextAttributesContext value={attributes}>
        <Component {...props} style={[props.style, scaledStyle]} />
      </TextAttributesContext>
    );
  };
}

/**
 * react-native-web fixes the font scale at 1 and has no setting for it, so this
 * wraps its Text, TextInput and Dimensions. Call it before the app's modules load.
 */
export function emulateFontScale(fontScale: number): void {
  const textModules: {default: ComponentType<ScalableProps>}[] = [
    require('react-native-web/dist/exports/Text'),
    require('react-native-web/dist/exports/TextInput'),
  ];
  for (const textModule of textModules) {
    textModule.default = withFontScale(textModule.default, fontScale);
  }

  const getDimensions = Dimensions.get;
  // useWindowDimensions needs a stable object, so this mutates instead of copying.
  Dimensions.get = (dimension): ScaledSize =>
    Object.assign(getDimensions(dimension), {fontScale});
}
