import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { Row, Stack } from '../common';

/** Puts fields side by side, or below each other if large text would clip their values. */
export const FieldRow = ({ children }) =>
  useIsTextLarge() ? (
    <Stack>{children}</Stack>
  ) : (
    <Row fill align="flex-start">
      {children}
    </Row>
  );
