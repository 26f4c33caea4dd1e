import { api } from '../../store/api';

const documentsApi = api.injectEndpoints({
  endpoints: builder => ({
    /** The argument also carries `version`, so that each edit gets its own cache entry. */
    getDocumentPreview: builder.query({
      query: ({ documentId, signatureId, isFinal }) =>
        signatureId
          ? {
              url: `/documents/${documentId}/signatures/${signatureId}/preview`,
              storageKey: `preview/${documentId}/${signatureId}`,
            }
          : {
              url: '/previews',
              method: 'post',
              data: { documentId },
              storageKey: `preview/${documentId}/${isFinal ? 'final' : 'draft'}`,
            },
    }),
    getMailText: builder.query({
      query: documentId => ({ url: `/documents/${documentId}/mail-text` }),
      keepUnusedDataFor: 0,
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

export const {
  useGetDocumentPreviewQuery,
  useGetMailTextQuery,
  useSendDocumentMutation,
} = documentsApi;
