import type { RoadNight, TripView } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Rail } from '../../../../components/trips/Rail';
import { Column } from '../../../../components/ui/Column';
import { Row } from '../../../../components/ui/Row';
import { Text } from '../../../../components/ui/Text';
import { facts, useRouteWords } from '../../../../i18n/route-words';
import { TownLinks } from '../../../days';

interface NightRowProps extends TripView {
  night: RoadNight;
}

export function NightRow({ night, ...view }: NightRowProps): ReactNode {
  const { t } = useTranslation();
  const words = useRouteWords();
  return (
    <Rail testID="night" icon="weather-night">
      <Column>
        <Row wrap>
          <Text>{t('route.roadNight')}</Text>
          <Text variant="caption">
            {facts(
              words.when(night),
              night.nights > 1 && t('common.nights', { count: night.nights }),
              night.stay?.lodging.name ?? null,
            )}
          </Text>
        </Row>
        <Row gap="l" style={styles.links}>
          <TownLinks {...view} night={night} />
        </Row>
      </Column>
    </Rail>
  );
}

const styles = StyleSheet.create({ links: { alignItems: 'flex-start', marginBottom: 6 } });
