import { api } from '../../store/api';

export const { useCreateOpeningReceivableMutation } = api.injectEndpoints({
  endpoints: builder => ({
    createOpeningReceivable: builder.mutation({
      /** @param {import('../../services/api/schema').OpeningReceivableInput} data */
      query: data => ({ method: 'post', url: '/opening-receivables', data }),
    }),
  }),
});
