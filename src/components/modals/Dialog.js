import { useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../constants/colors';
import { radius, spacing } from '../../constants/spacing';
import {
  Button,
  KeyboardAvoidingContainer,
  Row,
  ScrollBody,
  Text,
} from '../common';
import { TextField } from '../forms/TextField';
import { OverlayTitle } from './OverlayTitle';
import { Scrim } from './Scrim';
import { useEnterTransition } from './useEnterTransition';

/** The dialog behind `useDialog`. With `inputProps`, it asks for a text and passes it to `onConfirm`. */
export const Dialog = ({
  title,
  message,
  confirmLabel = 'OK',
  cancelLabel = 'Cancel',
  destructive = false,
  inputProps,
  initialValue = '',
  onConfirm,
  onCancel,
}) => {
  const insets = useSafeAreaInsets();
  const progress = useEnterTransition();
  const [text, setText] = useState(initialValue);
  const canConfirm = !inputProps || text.trim() !== '';

  const handleConfirm = () => {
    if (canConfirm) {
      onConfirm(text.trim());
    }
  };

  return (
    <KeyboardAvoidingContainer
      style={[styles.container, { paddingTop: insets.top }]}
    >
      <Scrim opacity={progress} onPress={onCancel} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.panel, { opacity: progress }]}
        onAccessibilityEscape={onCancel}
      >
        <ScrollBody alwaysBounceVertical={false} contentStyle={styles.content}>
          <OverlayTitle>{title}</OverlayTitle>
          {Boolean(message) && <Text color="textSecondary">{message}</Text>}
          {inputProps && (
            <TextField
              autoFocus
              value={text}
              onChange={setText}
              onSubmitEditing={handleConfirm}
              {...inputProps}
            />
          )}
          <Row gap="sm" style={styles.buttons}>
            {Boolean(cancelLabel) && (
              <Button
                title={cancelLabel}
                variant="outline"
                style={styles.button}
                onPress={onCancel}
              />
            )}
            <Button
              title={confirmLabel}
              variant={destructive ? 'danger' : 'primary'}
              disabled={!canConfirm}
              style={styles.button}
              onPress={handleConfirm}
            />
          </Row>
        </ScrollBody>
      </Animated.View>
    </KeyboardAvoidingContainer>
  );
};

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    marginVertical: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  content: { padding: spacing.xl },
  buttons: { flexWrap: 'wrap-reverse', marginTop: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
