import { api } from '../../store/api';

export const documentsApi = api.injectEndpoints({
  endpoints: builder => ({
    /** The argument also carries `version`, so that each edit gets its own cache entry. */
    getDocumentPreview: builder.query({
      query: ({ documentId, isFinal }) => ({
        url: '/previews',
        method: 'post',
        data: { documentId },
        storageKey: `preview/${documentId}/${isFinal ? 'final' : 'draft'}`,
      }),
    }),
    sendDocument: builder.mutation({
      query: ({ documentId, idempotencyKey, ...data }) => ({
        url: `/documents/${documentId}/send`,
        method: 'post',
        headers: { 'Idempotency-Key': idempotencyKey },
        data,
      }),
    }),
  }),
});

export const { useGetDocumentPreviewQuery, useSendDocumentMutation } =
  documentsApi;
