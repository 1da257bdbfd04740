import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Column } from '../../../components/ui/Column';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { facts, unbroken, useRouteWords } from '../../../i18n/route-words';
import { OfflineMapsButton } from '../../offline-maps';
import type { TripView } from '../../trips';

interface TripHeaderProps extends TripView {
  onMore: () => void;
}

// The gutters and the two buttons, and a letter of the large title.
const BESIDE_TITLE = 144;
const LETTER_WIDTH = 13;

export function TripHeader({ content: { trip }, itinerary, onMore }: TripHeaderProps): ReactNode {
  const { t } = useTranslation();
  const words = useRouteWords();
  const { width, fontScale } = useWindowDimensions();
  const { totals, legs, stops } = itinerary;
  const isShort = trip.name.length * LETTER_WIDTH * fontScale <= width - BESIDE_TITLE;
  return (
    <Column>
      <Row>
        <Text role="heading" variant={isShort ? 'drawerTitle' : 'cardTitle'} numberOfLines={2} grow>
          {trip.name}
        </Text>
        <OfflineMapsButton tripId={trip.id} />
        <IconButton
          look="outline"
          icon="dots-horizontal"
          label={t('route.more')}
          onPress={onMore}
        />
      </Row>
      <Text variant="caption" testID="totals">
        {legs.length === 0
          ? t('common.stops', { count: stops.length })
          : facts(
              words.travel(totals),
              unbroken(t('common.days', { count: itinerary.totals.days })),
              // A straight line misses the borders that its road would cross.
              !totals.atLeast &&
                totals.borders > 0 &&
                unbroken(t('route.borders', { count: totals.borders })),
            )}
      </Text>
    </Column>
  );
}
