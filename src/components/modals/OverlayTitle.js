import { useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { MAX_FULL_SIZE_TITLE_LENGTH } from '../../constants/fonts';
import { Text } from '../common';

const LONG_TITLE_PROPS = { variant: 'section', maxFontSizeMultiplier: 1.2 };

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
      {...(props.children?.length > MAX_FULL_SIZE_TITLE_LENGTH &&
        LONG_TITLE_PROPS)}
      {...props}
    />
  );
};
