const { createElement, useEffect, useRef } = require('react');
const { Platform } = require('react-native');

/** React Native's own mock never calls `onDismiss`, which iOS does once a modal has closed. */
function Modal({ visible = true, ...props }) {
  const wasVisible = useRef(visible);
  useEffect(() => {
    if (wasVisible.current && !visible && Platform.OS === 'ios') {
      props.onDismiss?.();
    }
    wasVisible.current = visible;
  });
  return visible ? createElement('Modal', { visible, ...props }) : null;
}

module.exports = { __esModule: true, default: Modal };
