import { api, REVISION_TAG } from '../../store/api';
import { selectFileNameTerm } from '../company/fileNames';
import { shareServerFile } from '../media/mediaThunks';

const REPORT_PATH = '/reports/project-accounting';

const buildQuery = ({ orderId, siteId }) =>
  orderId ? `orderId=${orderId}` : `siteId=${siteId}`;

const projectsApi = api.injectEndpoints({
  endpoints: builder => ({
    /** The argument is `{orderId}` or `{siteId}`. */
    getProjectAccounting: builder.query({
      query: project => ({
        url: `${REPORT_PATH}?${buildQuery(project)}`,
        storageKey: `projectAccounting/${buildQuery(project)}`,
      }),
      providesTags: [REVISION_TAG],
    }),
  }),
});

export const { useGetProjectAccountingQuery } = projectsApi;

export const shareProjectAccountingPdf =
  (project, title) => (dispatch, getState) =>
    dispatch(
      shareServerFile({
        path: `${REPORT_PATH}/pdf?${buildQuery(project)}`,
        name: `${selectFileNameTerm(getState(), 'Project accounting')} ${title}.pdf`,
        mimeType: 'application/pdf',
      }),
    );
