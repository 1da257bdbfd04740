import {
  crossingsOf,
  isBorderAboard,
  type ClosurePreview,
  type Itinerary,
  type Leg,
} from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DistanceBadge } from '../../../components/trips/DistanceBadge';
import { FuelGapWarnings } from '../../../components/trips/FuelGapWarnings';
import { isMuchUnknown, RoadWarnings } from '../../../components/trips/RoadWarnings';
import { legName, stopName } from '../../../components/trips/stop-name';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';

interface DetourCostProps {
  preview: ClosurePreview;
  /** The trip as it is now. */
  itinerary: Itinerary;
}

export function DetourCost({ preview, itinerary }: DetourCostProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { stops } = preview.itinerary;
  const arrival = preview.days !== 0 ? stops.at(-1)?.date : null;
  const madeLate = stops.filter(
    ({ index, daysLate }) => daysLate > (itinerary.stops[index]?.daysLate ?? 0),
  );

  const figure = (label: string, added: number, write: (size: number) => string): ReactNode => (
    <Column>
      <Text variant="caption">{label}</Text>
      <Text variant="button">
        {added === 0
          ? t('crossings.detour.same')
          : `${added > 0 ? '+' : '−'}${write(Math.abs(added))}`}
      </Text>
    </Column>
  );

  function renderLeg(leg: Leg): ReactNode {
    const names = crossingsOf(preview.itinerary).flatMap(
      row => (row.leg === leg && !isBorderAboard(row) && row.mark?.name) || [],
    );
    return (
      <Column key={leg.from.index} gap="xs" testID="detour-leg">
        <Text variant="cardTitle">{legName(leg)}</Text>
        {names.length > 0 && (
          <Text>{t('crossings.detour.by', { names: [...new Set(names)].join(', ') })}</Text>
        )}
        <Row wrap>
          <DistanceBadge km={leg.km} approximate={Boolean(leg.approximate)} />
          <Text variant="caption">{format.duration(leg.minutes)}</Text>
          <RoadWarnings travel={leg} facts={leg.facts} />
          {isMuchUnknown(leg) && (
            <Text variant="caption">
              {t('routeWords.unknownSurface', { km: format.km(leg.unknownKm) })}
            </Text>
          )}
          <FuelGapWarnings leg={leg} />
        </Row>
        {leg.approximate === 'savedRoads' && (
          <Text variant="caption">{t('route.reasons.savedRoads')}</Text>
        )}
      </Column>
    );
  }

  return (
    <>
      <Card testID="detour-cost">
        <Row wrap spread>
          {figure(t('crossings.detour.distance'), preview.km, km => format.km(km))}
          {figure(t('crossings.detour.driving'), preview.minutes, time => format.duration(time))}
          {figure(t('crossings.detour.days'), preview.days, String)}
        </Row>
        {arrival ? (
          <Text variant="caption">
            {t('crossings.detour.ends', {
              stop: stopName(stops.at(-1)!),
              day: format.day(arrival),
            })}
          </Text>
        ) : null}
        {madeLate.map(planned => (
          <Text key={planned.index} variant="caption" color="warning">
            {stopName(planned)}: {t('route.late', { count: planned.daysLate })}
          </Text>
        ))}
      </Card>
      {preview.rerouted.map(renderLeg)}
    </>
  );
}
