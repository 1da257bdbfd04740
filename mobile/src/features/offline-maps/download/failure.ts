import { SPARE_BYTES, type RegionReason } from '@sulear/core/offline-maps';
import { ApiError, type FailureCode } from '../../../data/api/client';
import { reportError } from '../../../platform/crash-reports';
import { freeSpace } from '../../../platform/free-space';
import { UnreadableCell } from '../../saved-roads';

export class DownloadFailure extends Error {
  constructor(readonly reason: RegionReason) {
    super(reason);
  }
}

const API_REASONS: Partial<Record<FailureCode, RegionReason>> = {
  offline: 'network',
  timeout: 'stalled',
};

export async function reasonFor(error: unknown): Promise<RegionReason> {
  if (error instanceof ApiError) {
    return API_REASONS[error.code] ?? 'server';
  }
  if (error instanceof UnreadableCell) {
    return error.fault === 'newer' ? 'oldApp' : 'network';
  }
  // Neither MapLibre nor SQLite says plainly that the disk is full.
  if ((await freeSpace()) < SPARE_BYTES) {
    return 'diskFull';
  }
  if (error instanceof DownloadFailure) {
    return error.reason;
  }
  reportError(error);
  return 'device';
}
