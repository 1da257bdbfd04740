import { warningsOf, type Day, type Itinerary } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/ui/Badge';
import { useFormat } from '../../../i18n/format';

interface DayWarningsProps {
  itinerary: Itinerary;
  day: Day;
}

/** Badges for a wrapping row, with what a day warns of beyond its road and its fuel. */
export function DayWarnings({ itinerary, day }: DayWarningsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return warningsOf(itinerary, day).map(warning => {
    if (warning.kind === 'long') {
      // The driving time stands beside it, so only a time that waits make longer is told.
      const label =
        warning.minutes === day.minutes
          ? t('days.long')
          : t('route.longDay', { time: format.duration(warning.minutes) });
      return <Badge key={warning.kind} tone="warning" icon="clock-alert-outline" label={label} />;
    }
    if (warning.kind === 'highNight') {
      const label = t('days.highNight', { height: format.metres(warning.metres) });
      return <Badge key={warning.kind} tone="warning" icon="sleep" label={label} />;
    }
    return null;
  });
}
