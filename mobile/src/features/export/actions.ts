import type { TripView } from '@sulear/core/itinerary';
import type { Language } from '@sulear/core/money';
import { exportFileName } from '@sulear/core/route-file';
import { writeTripCsv } from '@sulear/core/written-trip';
import { i18n } from '../../i18n';
import { shareFile, shareText } from '../../platform/share-file';
import { daysText } from './days-text';

export function shareDays(view: TripView): Promise<unknown> {
  return shareText(daysText(view));
}

export function exportCsv(view: TripView): Promise<void> {
  return shareFile({
    name: exportFileName(view.content.trip.name, 'csv'),
    mimeType: 'text/csv',
    text: writeTripCsv(view, i18n.language as Language),
  });
}
