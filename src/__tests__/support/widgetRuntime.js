import * as views from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { runInNewContext } from 'node:vm';

/** As in the widget's process, an element is expanded at once: there is no reconciler. */
const createElement = (type, props) => (typeof type === 'function' ? type(props) : { type, props });

/**
 * Runs the source string of an iOS layout with only the globals that expo-widgets provides, so a
 * reference to an import or a Babel helper throws here as it would on the phone.
 */
export function runLayout(source, props, environment) {
  const globals = {
    ...views,
    ...modifiers,
    _jsx: createElement,
    _jsxs: createElement,
    _jsxDEV: createElement,
    _jsxFileName: 'widget',
  };
  return runInNewContext(`(${source})`, globals)(JSON.parse(JSON.stringify(props)), environment);
}

/** Returns the props of every view in an iOS layout or an Android widget, in reading order. */
export function listViewProps(node) {
  if (Array.isArray(node)) return node.flatMap(listViewProps);
  if (!node?.props) return [];
  const isAppComponent =
    typeof node.type === 'function' &&
    !node.type.convertProps &&
    !node.type.prototype?.isReactComponent;
  if (isAppComponent) return listViewProps(node.type(node.props));
  return [node.props, ...listViewProps(node.props.children)];
}

export const listTexts = (node) => listViewProps(node).flatMap(({ text }) => (text ? [text] : []));
