// Reads a rendered tree as JSON from stdin, and prints the views that React
// Native's Yoga settings size differently from CSS. It is a separate process
// because Jest cannot load yoga-layout, an ES module with top-level await.
import {readFileSync} from 'node:fs';
import Yoga, {
  Align,
  Display,
  Edge,
  Errata,
  FlexDirection,
  Gutter,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout';

const WINDOW_WIDTH_DP = 390;
const WINDOW_HEIGHT_DP = 844;
const CHARACTER_WIDTH_RATIO = 0.55;

const capitalize = word => word[0].toUpperCase() + word.slice(1);
const toEnumKey = value => value.split('-').map(capitalize).join('');

const ENUMS_BY_PROPERTY = {
  alignContent: Align,
  alignItems: Align,
  alignSelf: Align,
  display: Display,
  flexDirection: FlexDirection,
  flexWrap: Wrap,
  overflow: Overflow,
};

function applyStyle(node, property, value) {
  const edgeMatch = /^(margin|padding|border(?=.*Width))(.*?)(Width)?$/.exec(
    property,
  );
  const gapMatch = /^(row|column)?gap$/i.exec(property);
  if (edgeMatch) {
    node[`set${capitalize(edgeMatch[1])}`](Edge[edgeMatch[2] || 'All'], value);
  } else if (gapMatch) {
    node.setGap(Gutter[capitalize(gapMatch[1] ?? 'all')], value);
  } else if (capitalize(property) in Edge) {
    node.setPosition(Edge[capitalize(property)], value);
  } else if (property === 'position') {
    node.setPositionType(PositionType[toEnumKey(value)]);
  } else {
    const yogaValue = ENUMS_BY_PROPERTY[property]?.[toEnumKey(value)] ?? value;
    node[`set${capitalize(property)}`]?.(yogaValue);
  }
}

function getText(view) {
  return typeof view === 'string' ? view : view.children.map(getText).join('');
}

function estimateTextSize(view, maxWidth) {
  const {fontSize = 14, lineHeight = 20} = view.style;
  const textWidth = getText(view).length * fontSize * CHARACTER_WIDTH_RATIO;
  const width = Math.min(textWidth, maxWidth || Infinity);
  return {width, height: lineHeight * Math.ceil(textWidth / width || 1)};
}

function createNode(view, config, nodesByView) {
  const node = Yoga.Node.create(config);
  nodesByView.set(view, node);
  for (const [property, value] of Object.entries(view.style)) {
    applyStyle(node, property, value);
  }
  if (view.type === 'Text') {
    node.setMeasureFunc(maxWidth => estimateTextSize(view, maxWidth));
  } else {
    view.children.forEach((child, index) =>
      node.insertChild(createNode(child, config, nodesByView), index),
    );
  }
  return node;
}

/** Returns a line for each view: its size and the start of its text. */
function listViewSizes(rootView, errata) {
  const config = Yoga.Config.create();
  config.setErrata(errata);
  config.setPointScaleFactor(0);
  const nodesByView = new Map();
  createNode(rootView, config, nodesByView).calculateLayout(
    WINDOW_WIDTH_DP,
    WINDOW_HEIGHT_DP,
  );
  return [...nodesByView].map(([view, node]) => {
    const {width, height} = node.getComputedLayout();
    return `${Math.round(width)}×${Math.round(height)} "${getText(view).slice(0, 30)}"`;
  });
}

const rootView = JSON.parse(readFileSync(0, 'utf8'));
const cssSizes = listViewSizes(rootView, Errata.None);
const differences = listViewSizes(rootView, Errata.All).flatMap(
  (size, index) =>
    size === cssSizes[index] ? [] : `${size}, expected ${cssSizes[index]}`,
);
process.stdout.write(JSON.stringify(differences));
