import { Notice } from '../../../components/common';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useRoundingNotice } from '../useRoundingNotice';

// Keeps the notice from flashing for the "1" of a quickly typed "15".
const NOTICE_DELAY_MS = 400;

export const RoundingNotice = ({ product, enteredQty }) => {
  const explainRounding = useRoundingNotice();
  const message = explainRounding(
    product,
    useDebouncedValue(enteredQty, NOTICE_DELAY_MS),
  );
  return message ? <Notice message={message} /> : null;
};
