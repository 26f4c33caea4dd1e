import { useDispatch } from 'react-redux';
import { cloneSamplePositions } from '../../features/samples/samplesThunks';
import { useCurrentPricesPrompt } from '../positions/useCurrentPricesPrompt';

/** Returns a function that resolves to the rows of a sample, at the prices that the user chooses. */
export const useSamplePositions = () => {
  const dispatch = useDispatch();
  const offerCurrentPrices = useCurrentPricesPrompt();

  return async (sample, contactId) => {
    const positions = await dispatch(cloneSamplePositions(sample));
    const { current, kept, isDeclined } = await offerCurrentPrices(
      positions,
      contactId,
    );
    return isDeclined ? kept : current;
  };
};
