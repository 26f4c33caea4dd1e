import { useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from '../common';

/** Takes the screen reader's focus, which would stay on the control that the overlay now covers. */
export const OverlayTitle = props => {
  const textRef = useRef(null);

  const requestFocus = () => {
    if (textRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(textRef.current, 'focus');
    }
  };

  return (
    <Text
      ref={textRef}
      accessible
      role="heading"
      variant="barTitle"
      onLayout={requestFocus}
      {...props}
    />
  );
};
