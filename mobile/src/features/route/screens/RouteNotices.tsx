import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/ui/Column';
import { Notice } from '../../../components/ui/Notice';
import { useFormat } from '../../../i18n/format';
import { TrackLengthNotice } from '../../import';
import type { TripView } from '../../trips';

/** What concerns the whole route, above its first stop. */
export function RouteNotices(view: TripView): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { longestFuelGap: gap, rangeKm, daysToSpare } = view.itinerary;
  return (
    <Column gap="s">
      <TrackLengthNotice {...view} />
      {daysToSpare !== null && daysToSpare < 0 && (
        <Notice
          tone="warning"
          icon="calendar-alert-outline"
          message={t('route.pastReturn', { days: t('common.days', { count: -daysToSpare }) })}
        />
      )}
      {gap?.spareLitres && rangeKm ? (
        <Notice
          tone="warning"
          icon="gas-station-outline"
          message={t('route.rangeWarning', {
            km: format.km(gap.km),
            range: format.km(rangeKm),
            litres: format.number(gap.spareLitres),
          })}
        />
      ) : null}
    </Column>
  );
}
