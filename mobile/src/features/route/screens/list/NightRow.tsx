import type { RoadNight } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Rail } from '../../../../components/trips/Rail';
import { Button } from '../../../../components/ui/Button';
import { Column } from '../../../../components/ui/Column';
import { Row } from '../../../../components/ui/Row';
import { Text } from '../../../../components/ui/Text';
import { facts, useRouteWords } from '../../../../i18n/route-words';
import { addAndAnnounce } from '../../../stops';

interface NightRowProps {
  night: RoadNight;
  /** The lodging entry that already covers it. */
  lodgingName?: string;
}

export function NightRow({ night, lodgingName }: NightRowProps): ReactNode {
  const { t } = useTranslation();
  const words = useRouteWords();
  const { town, townIndex } = night;
  const { tripId } = night.leg.to.stop;
  return (
    <Rail testID="night" icon="weather-night">
      <Row wrap spread>
        <Column style={styles.fitting}>
          <Text>{t('route.roadNight')}</Text>
          <Text variant="caption">{facts(words.when(night), lodgingName ?? null)}</Text>
        </Column>
        {town && !lodgingName && (
          <Button
            small
            look="outline"
            label={t('route.sleepIn', { town: town.name })}
            onPress={() => addAndAnnounce(tripId, { ...town, nights: 1 }, townIndex)}
            style={styles.fitting}
          />
        )}
      </Row>
    </Rail>
  );
}

const styles = StyleSheet.create({ fitting: { maxWidth: '100%' } });
