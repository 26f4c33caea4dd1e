import balanceCases from '../../../../testdata/balance.json';
import {
  calculateBalance,
  deriveStatus,
} from '../../../features/documents/balance';

describe('balance and status', () => {
  it.each(balanceCases)('$name', ({ input, expected }) => {
    expect({
      balance: calculateBalance(input),
      status: deriveStatus(input),
    }).toEqual(expected);
  });
});
