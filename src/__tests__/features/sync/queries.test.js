import { api, REVISION_TAG } from '../../../store/api';
import { buildProblem } from '../../utils/fakeServer';
import { CONTACT, createClient, dropRequest } from './syncHelpers';

const { endpoints } = api.injectEndpoints({
  endpoints: builder => ({
    getReport: builder.query({
      query: () => ({ url: '/report', storageKey: 'report' }),
      providesTags: [REVISION_TAG],
    }),
  }),
});

let client;
let firstResult;
beforeEach(async () => {
  client = await createClient();
  client.server.on('get /report', () => ({
    status: 200,
    data: { profit: '10' },
  }));
  firstResult = await client.dispatch(endpoints.getReport.initiate());
});

it('returns the stored result with its time when offline after a restart', async () => {
  const restarted = await client.restart();
  client.server.transport = dropRequest;

  const { data } = await restarted.dispatch(endpoints.getReport.initiate());

  expect(data).toEqual({
    result: { profit: '10' },
    fetchedAt: firstResult.data.fetchedAt,
    isStale: true,
  });
});

it('reports a rejection instead of the stored result', async () => {
  const restarted = await client.restart();
  client.server.on('get /report', () => buildProblem(404, 'not_found'));

  const { error } = await restarted.dispatch(endpoints.getReport.initiate());

  expect(error).toMatchObject({
    status: 404,
    code: 'not_found',
    isNetworkError: false,
  });
});

it('refetches when the revision moves', async () => {
  client.server.on('get /report', () => ({
    status: 200,
    data: { profit: '20' },
  }));
  client.server.updateRecord('contact', CONTACT.id, { phone: '333' });

  await client.synchronize();
  await Promise.all(client.dispatch(api.util.getRunningQueriesThunk()));

  expect(client.select(endpoints.getReport.select()).data.result).toEqual({
    profit: '20',
  });
});
