import { StyleSheet } from 'react-native';

export function getStyle(element) {
  return StyleSheet.flatten(element.props.style) ?? {};
}

export function sumAncestorStyle(element, property) {
  if (!element) return 0;
  const value = typeof element.type === 'string' ? (getStyle(element)[property] ?? 0) : 0;
  return value + sumAncestorStyle(element.parent, property);
}
