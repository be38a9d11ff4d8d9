import { Platform, StyleSheet } from 'react-native';
// eslint-disable-next-line @react-native/no-deep-imports -- It has no public export.
import NATIVE_STYLES from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';

const WEB_PROPS = ['className', 'dataSet', 'href', 'onKeyDown', 'onMouseDown'];
const WEB_STYLE_VALUE =
  /^(-?[\d.]+(px|r?em|vh|vw)|fixed|sticky|grid|block|calc\(.*)$/;
// React Navigation sets `visibility` on every platform.
const STYLE_NAMES = new Set([...Object.keys(NATIVE_STYLES), 'visibility']);
const STATE_PROPS = ['busy', 'checked', 'disabled', 'expanded', 'selected'];

const getStyle = element => StyleSheet.flatten(element.props.style) ?? {};

const isControl = ({ type, props }) =>
  type === 'TextInput' || Boolean(props.accessible && props.onClick);

// Each rule maps `(element, ancestors)` to messages. A browser accepts them all.
const RULES = [
  ({ type, children }) =>
    (type === 'Text' ? [] : (children ?? []))
      .filter(child => typeof child === 'string')
      .map(text => `the string "${text}" is outside a Text`),

  ({ props }) =>
    WEB_PROPS.filter(name => props[name] !== undefined).map(
      name => `the prop ${name} is web-only`,
    ),

  element =>
    Object.entries(getStyle(element))
      .filter(
        ([name, value]) =>
          !STYLE_NAMES.has(name) || WEB_STYLE_VALUE.test(value),
      )
      .map(([name, value]) => `the style ${name}: ${value} is web-only`),

  ({ props: { accessibilityState: state = {} } }) =>
    STATE_PROPS.filter(
      name => !['boolean', 'undefined'].includes(typeof state[name]),
    ).map(name => `the state ${name} is ${state[name]}, not a boolean`),

  ({ type, props }) =>
    Platform.OS === 'android' &&
    type === 'Text' &&
    props['aria-live'] &&
    !props.accessibilityLiveRegion
      ? ['Text ignores aria-live']
      : [],

  (element, ancestors) =>
    isControl(element) && ancestors.some(({ props }) => props.accessible)
      ? ['VoiceOver cannot reach a control inside an accessible view']
      : [],
];

/** Lists what would fail on a phone in `tree`, a result of `screen.toJSON()`. */
export const findNativeViolations = (tree, ancestors = []) =>
  [tree ?? []]
    .flat()
    .filter(element => typeof element !== 'string')
    .flatMap(element => [
      ...RULES.flatMap(rule => rule(element, ancestors)).map(
        message => `${element.type}: ${message}`,
      ),
      // A modal's content is a separate native hierarchy.
      ...findNativeViolations(
        element.children,
        element.type === 'Modal' ? [] : [...ancestors, element],
      ),
    ]);
