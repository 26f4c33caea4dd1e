import { AxiosError } from 'axios';
import { ENTITIES, ENTITY_TYPES } from '../../features/records/entities';

export const buildProblem = (
  status,
  code,
  detail = 'The request failed.',
  errors,
) => ({
  status,
  data: { status, title: code, code, detail, errors },
});

/**
 * An axios adapter with the API's versioned writes, idempotency keys and change
 * feed. It validates and computes nothing; `on` adds or overrides a route.
 */
export const createFakeServer = () => {
  const changesById = new Map();
  const responsesByKey = new Map();
  const handlers = new Map();
  let revision = 0;

  const getRecord = id => changesById.get(id)?.record;

  const setRecord = (entityType, id, record) => {
    revision += 1;
    changesById.delete(id);
    changesById.set(id, {
      entityType,
      id,
      isDeleted: !record,
      record,
      revision,
    });
    return record;
  };

  const updateRecord = (entityType, id, changes) =>
    setRecord(entityType, id, {
      ...getRecord(id),
      ...changes,
      id,
      version: (getRecord(id)?.version ?? 0) + 1,
    });

  const listRecords = entityType =>
    [...changesById.values()]
      .filter(change => change.entityType === entityType && change.record)
      .map(({ record }) => record);

  const listChanges = ({ params }) => {
    const cursor = Number(params.cursor ?? 0);
    const newChanges = [...changesById.values()].filter(
      change => change.revision > cursor,
    );
    const changes = newChanges.slice(0, params.limit);
    const remainingCount = newChanges.length - changes.length;
    const nextCursor = String(changes.at(-1)?.revision ?? cursor);
    return {
      status: 200,
      data: {
        changes,
        nextCursor,
        hasMore: remainingCount > 0,
        remainingCount,
      },
    };
  };

  const writeRecord = (entityType, id, { method, data, params }) => {
    const record = getRecord(id);
    const { version } = data ?? params;
    if (!record && version > 0) {
      return buildProblem(404, 'not_found');
    }
    if (version !== (record?.version ?? 0)) {
      return buildProblem(409, 'stale_version');
    }
    return method === 'put'
      ? { status: 200, data: updateRecord(entityType, id, data) }
      : { status: 204, data: setRecord(entityType, id, null) };
  };

  const handleByDefault = request => {
    const [, collection, id = request.data?.id] = request.url.split('/');
    const entityType = ENTITY_TYPES.find(
      type => ENTITIES[type].path === `/${collection}`,
    );
    if (entityType && ['put', 'delete'].includes(request.method)) {
      return writeRecord(entityType, id, request);
    }
    switch (request.route) {
      case 'get /sync/changes':
        return listChanges(request);
      case 'get /company':
        return { status: 200, data: listRecords('company')[0] };
      case 'post /auth/request':
        return { status: 202 };
      case 'post /auth/verify': {
        const [company] = listRecords('company');
        return {
          status: 200,
          data: {
            token: 'test-token',
            companyId: company.id,
            isNew: !company.isSetupComplete,
          },
        };
      }
      case 'post /auth/sign-out':
        return { status: 204 };
      default:
        return buildProblem(404, 'not_found');
    }
  };

  const handleRequest = async request => {
    const key = request.headers['Idempotency-Key'];
    const response =
      responsesByKey.get(key) ??
      (await (handlers.get(request.route) ?? handleByDefault)(
        request,
        handleByDefault,
      ));
    if (key && response.status < 300) {
      responsesByKey.set(key, response);
    }
    return response;
  };

  const server = {
    /** Every request as `{route, method, url, params, headers, data}`. */
    requests: [],
    /** Replace it to simulate the network. Returning nothing is a network error. */
    transport: (request, deliver) => deliver(request),
    /** `route` is like 'post /previews'; `handler(request, handleByDefault)` returns `{status, data}`. */
    on: (route, handler) => handlers.set(route, handler),
    off: route => handlers.delete(route),
    getRecord,
    listRecords,
    setRecord,
    /** Changes a record as another device would. */
    updateRecord,

    async adapter(config) {
      const { method, url, params, headers } = config;
      const data =
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
      const request = {
        route: `${method} ${url}`,
        method,
        url,
        params,
        headers,
        data,
      };
      server.requests.push(request);

      const result = await server.transport(request, handleRequest);
      if (!result) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
      const response = {
        status: result.status,
        data: JSON.stringify(result.data),
        headers: {},
        config,
      };
      if (response.status >= 400) {
        throw new AxiosError(
          `status ${response.status}`,
          AxiosError.ERR_BAD_RESPONSE,
          config,
          null,
          response,
        );
      }
      return response;
    },
  };
  return server;
};
