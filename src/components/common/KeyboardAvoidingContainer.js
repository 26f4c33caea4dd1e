import { useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';

/** Returns the window coordinate of the keyboard's top edge, or null while it is hidden. */
const useKeyboardTop = () => {
  const [keyboardTop, setKeyboardTop] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics().screenY : null,
  );

  useEffect(() => {
    const handleShow = event => setKeyboardTop(event.endCoordinates.screenY);
    const handleHide = () => setKeyboardTop(null);
    const animateWith = handler => event => {
      Keyboard.scheduleLayoutAnimation(event);
      handler(event);
    };
    // Only iOS emits the "will" events.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', animateWith(handleShow)),
      Keyboard.addListener('keyboardWillHide', animateWith(handleHide)),
      Keyboard.addListener('keyboardDidShow', handleShow),
      Keyboard.addListener('keyboardDidHide', handleHide),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return keyboardTop;
};

/**
 * Pads its bottom by the part that the keyboard covers, less `bottomInset`. It
 * must start at the top of the window. Unlike KeyboardAvoidingView, it also
 * avoids a keyboard that was open before it mounted.
 */
export const KeyboardAvoidingContainer = ({
  bottomInset = 0,
  style,
  ...props
}) => {
  const keyboardTop = useKeyboardTop();
  const [height, setHeight] = useState(0);
  // iOS reports a top edge of 0 for a hidden keyboard when cross-fade transitions are preferred.
  const paddingBottom = keyboardTop
    ? Math.max(height - keyboardTop - bottomInset, 0)
    : 0;

  return (
    <View
      style={[style, { paddingBottom }]}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      {...props}
    />
  );
};
