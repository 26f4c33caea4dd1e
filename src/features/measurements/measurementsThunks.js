import { AppError } from '../../services/api/errors';
import { selectFileNameTerm } from '../company/fileNames';
import { shareServerFile } from '../media/mediaThunks';
import { selectOutbox } from '../outbox/outboxSelectors';
import { selectIsOnline } from '../sync/syncSelectors';
import { synchronize } from '../sync/syncThunks';

const isPrintedChange = (
  { kind, entityType, recordId, base, changes },
  siteId,
) =>
  entityType === 'measurement'
    ? [base?.siteId, changes?.siteId].includes(siteId)
    : kind === 'save' && recordId === siteId;

/** Sends pending edits first, since the server prints what it has stored. */
export const shareMeasurementSheet = site => async (dispatch, getState) => {
  await dispatch(synchronize());
  if (!selectIsOnline(getState())) {
    throw new AppError({
      code: 'offline',
      message:
        'Printing needs a connection. Your measurements are saved on this phone.',
    });
  }
  if (
    selectOutbox(getState()).some(mutation =>
      isPrintedChange(mutation, site.id),
    )
  ) {
    throw new AppError({
      code: 'pending_changes',
      message:
        'Some changes to this site haven’t been sent, so the sheet would be incomplete.',
    });
  }
  const title = selectFileNameTerm(getState(), 'Measurements');
  await dispatch(
    shareServerFile({
      path: `/sites/${site.id}/measurement-sheet`,
      name: `${title} ${[...site.name].slice(0, 40).join('')}.pdf`,
      mimeType: 'application/pdf',
    }),
  );
};
