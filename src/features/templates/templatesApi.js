import { api } from '../../store/api';

const templatesApi = api.injectEndpoints({
  endpoints: builder => ({
    /** The argument is the company's locale, on which the response depends. */
    getTemplateTypes: builder.query({
      query: () => ({ url: '/template-types', storageKey: 'templateTypes' }),
    }),
    /** Other keys of the argument only cause a new request when they change. */
    getTemplatePreview: builder.query({
      query: ({ target, documentId, design }) => ({
        url: '/previews',
        method: 'post',
        data: { docType: target.docType, documentId, ...design },
        storageKey: `templatePreview/${target.docType}/${target.dunningLevel ?? target.templateId ?? 'default'}`,
      }),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useGetTemplateTypesQuery, useGetTemplatePreviewQuery } =
  templatesApi;
