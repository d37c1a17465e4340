import { screen } from '@testing-library/react-native';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

const isText = ({ type }) => type === 'Text';
const isInput = ({ type }) => type === 'TextInput';
const isModal = ({ type }) => type === 'Modal';
const isScrollView = ({ type }) => type === 'RCTScrollView';
const isVerticalScrollView = (node) => isScrollView(node) && !node.props.horizontal;
const isSlider = ({ type }) => type === 'RNCSlider';
const isControl = (node) => isInput(node) || isSlider(node) || node.props.onClick !== undefined;
const getStyle = ({ props }) => StyleSheet.flatten(props.style) ?? {};

function getTextContent(node) {
  return typeof node === 'string' ? node : (node.children ?? []).map(getTextContent).join(' ');
}

function isInvalidValue(value) {
  return /NaN|Infinity|undefined/.test(['number', 'string'].includes(typeof value) && value);
}

/**
 * Faults that a browser tolerates. Each predicate takes a host element, its `ancestors`, and its
 * `containers`: the ancestors inside the same modal.
 */
const RULES = {
  'a string outside Text throws': (node) =>
    !isText(node) && node.children?.some((child) => typeof child === 'string'),
  'a screen reader cannot reach a control inside an accessible element': (node, { containers }) =>
    isControl(node) && containers.some(({ props }) => props.accessible),
  'a native slider ignores aria-label and needs accessibilityLabel': (node) =>
    isSlider(node) && !node.props.accessibilityLabel,
  'a vertical list inside a vertical scroll view is not virtualized': (node, { containers }) =>
    isVerticalScrollView(node) && containers.some(isVerticalScrollView),
  'without keyboardShouldPersistTaps, the first tap only closes the keyboard': (
    node,
    { ancestors },
  ) =>
    isInput(node) &&
    ancestors.some((parent) => isScrollView(parent) && !parent.props.keyboardShouldPersistTaps),
  'fontWeight or fontStyle selects the system font on Android': (node) =>
    (isText(node) || isInput(node)) && (getStyle(node).fontWeight ?? getStyle(node).fontStyle),
  'a style or SVG path has a non-finite number': (node) =>
    Object.values(node.type.startsWith('RNSVG') ? node.props : getStyle(node)).some(isInvalidValue),
};

function listViolations(node, ancestors) {
  if (typeof node === 'string') {
    return [];
  }
  const containers = ancestors.slice(ancestors.findLastIndex(isModal) + 1);
  const name =
    node.props.accessibilityLabel ?? node.props['aria-label'] ?? getTextContent(node).slice(0, 60);
  return [
    ...Object.entries(RULES)
      .filter(([, isViolated]) => isViolated(node, { ancestors, containers }))
      .map(([message]) => `${node.type} "${name}": ${message}`),
    ...(node.children ?? []).flatMap((child) => listViolations(child, [...ancestors, node])),
  ];
}

function isKeyboardAvoided(element) {
  return (
    element !== null && (element.type === KeyboardAvoidingView || isKeyboardAvoided(element.parent))
  );
}

/** Returns a message for each rendered element that would fail on a phone. */
export function listNativeViolations() {
  const unprotectedInputs = screen.UNSAFE_root.findAll(
    (element) => isInput(element) && !isKeyboardAvoided(element),
  );
  return [
    ...[screen.toJSON()].flat().flatMap((root) => listViolations(root, [])),
    ...unprotectedInputs.map(({ props }) => `"${props['aria-label']}" has no KeyboardAvoidingView`),
  ];
}
