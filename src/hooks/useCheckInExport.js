import { MAX_EXPORT_CHECK_IN_COUNT } from '@tich/domain/identification';
import { membersQuery, pointCheckInsQuery } from '@tich/domain/queries/identification';
import { useTranslation } from 'react-i18next';
import { callFunction } from '../services/functionsService.js';
import { readAllPages } from '../services/readAllPages.js';
import { ServiceError } from '../services/serviceError.js';
import { buildAttendanceGrid, buildStatementRows } from '../utils/checkInReports.js';
import { getRangeBounds } from '../utils/dateRanges.js';
import { useCsvExport } from './useCsvExport.js';

/** Resolves to the matching check-ins, oldest first. */
async function readCheckIns({ range, ...filters }, reportProgress) {
  const { count } = await callFunction('countCheckIns', { ...filters, ...range });
  if (count > MAX_EXPORT_CHECK_IN_COUNT) {
    throw new ServiceError('tooManyCheckIns', { details: { maxCount: MAX_EXPORT_CHECK_IN_COUNT } });
  }
  const checkIns = await readAllPages(
    pointCheckInsQuery,
    { ...filters, ...getRangeBounds(range) },
    (readCount) => reportProgress(readCount / Math.max(count, 1)),
  );
  return checkIns.reverse();
}

/** Shares a point's statement under `filters`, `{ range, result, memberId }`, as CSV. */
export function useCheckInExport(point, filters) {
  const { t } = useTranslation('identification');
  const { exportCsv, ...exportState } = useCsvExport();
  const { range, memberId } = filters;
  const pointId = point.id;

  const exportRows = (kind, loadRows) =>
    exportCsv({
      fileName: [t(`export.fileNames.${kind}`), range.fromDay, range.toDay, point.name].join(' '),
      loadRows,
    });

  async function loadStatementRows(reportProgress) {
    return buildStatementRows(await readCheckIns({ pointId, ...filters }, reportProgress), t);
  }

  async function loadGridRows(reportProgress) {
    const checkIns = await readCheckIns({ pointId, range, memberId }, reportProgress);
    const allMembers = await readAllPages(membersQuery, { pointId });
    const members = allMembers.filter(({ id }) => !memberId || id === memberId);
    return buildAttendanceGrid({ members, checkIns, range }, t);
  }

  return {
    ...exportState,
    exportStatement: () => exportRows('statement', loadStatementRows),
    exportGrid: () => exportRows('grid', loadGridRows),
  };
}
