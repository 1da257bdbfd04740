import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TripView } from '../../components/trips/WithTrip';
import { Column } from '../../components/ui/Column';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { OfflineMapsButton } from '../offline-maps/OfflineMapsButton';
import { facts, useRouteWords } from '../route/use-route-words';

interface TripHeaderProps extends TripView {
  onMore: () => void;
}

export function TripHeader({ content, plan, onMore }: TripHeaderProps): ReactNode {
  const { t } = useTranslation();
  const words = useRouteWords();
  const { totals, legs, stops } = plan;
  return (
    <Row>
      <Column grow>
        <Text role="heading" variant="drawerTitle" numberOfLines={1}>
          {content.trip.name}
        </Text>
        <Text variant="caption" testID="totals">
          {legs.length === 0
            ? t('common.stops', { count: stops.length })
            : facts(
                words.travel(totals),
                t('common.days', { count: totals.days }),
                totals.borders > 0 && t('route.borders', { count: totals.borders }),
              )}
        </Text>
      </Column>
      <OfflineMapsButton tripId={content.trip.id} />
      <IconButton look="outline" icon="dots-horizontal" label={t('route.more')} onPress={onMore} />
    </Row>
  );
}
