import {screen} from '@testing-library/react-native';
import {execFileSync} from 'node:child_process';
import path from 'node:path';
import {StyleSheet} from 'react-native';

const SCRIPT_PATH = path.join(__dirname, 'printYogaDifferences.mjs');

function toStyledView(element) {
  if (typeof element === 'string') {
    return element;
  }
  const {type, props} = element;
  const style = StyleSheet.flatten(props.style) || {};
  const children = (element.children ?? []).map(toStyledView);
  if (type !== 'RCTScrollView') {
    return {type, style, children};
  }
  // Jest's ScrollView omits the styles that the real one applies.
  const contentStyle = StyleSheet.flatten(props.contentContainerStyle) ?? {};
  return {
    type,
    style: {flexGrow: 1, flexShrink: 1, overflow: 'scroll', ...style},
    children: [{...children.at(-1), style: contentStyle}],
  };
}

/** Lists the rendered views that a phone sizes differently from the preview. */
export function listYogaDifferences() {
  const input = JSON.stringify(toStyledView(screen.toJSON()));
  return JSON.parse(
    execFileSync(process.execPath, [SCRIPT_PATH], {
      input,
      encoding: 'utf8',
    }),
  );
}
