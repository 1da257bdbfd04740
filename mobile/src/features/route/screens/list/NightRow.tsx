import type { RoadNight } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Rail } from '../../../../components/trips/Rail';
import { Column } from '../../../../components/ui/Column';
import { Row } from '../../../../components/ui/Row';
import { Text } from '../../../../components/ui/Text';
import { Touchable } from '../../../../components/ui/Touchable';
import { facts, useRouteWords } from '../../../../i18n/route-words';
import { space } from '../../../../theme';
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
      <Column>
        <Row wrap>
          <Text>{t('route.roadNight')}</Text>
          <Text variant="caption">{facts(words.when(night), lodgingName ?? null)}</Text>
        </Row>
        {town && !lodgingName && (
          <Touchable
            onPress={() => addAndAnnounce(tripId, { ...town, nights: 1 }, townIndex)}
            style={styles.offer}>
            <Text color="heading" style={styles.link}>
              {t('route.sleepIn', { town: town.name })}
            </Text>
          </Touchable>
        )}
      </Column>
    </Rail>
  );
}

const styles = StyleSheet.create({
  // A full target that takes little more than a line of the list.
  offer: {
    alignSelf: 'flex-start',
    paddingVertical: space.m,
    marginTop: -space.m,
    marginBottom: -6,
  },
  link: { textDecorationLine: 'underline' },
});
