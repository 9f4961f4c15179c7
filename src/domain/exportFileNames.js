import { format } from 'date-fns/format';

/** Uses the wall clock at session start, which `startedAt` holds whatever the device's zone. */
export function buildSessionFileName({ protocolId, startedAt }) {
  const timestamp = startedAt.slice(0, 16).replace(/[-:]/g, '').replace('T', '-');
  return `pvt_${protocolId}_${timestamp}.csv`;
}

export function buildBulkFileName(tableName, exportDate) {
  return `pvt_export_${format(exportDate, 'yyyyMMdd-HHmm')}_${tableName}.csv`;
}
