import { useNavigation } from '@react-navigation/native';
import type { DraftStop } from '@sulear/core/contract';
import type { PlannedStop } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StopNumber } from '../../../components/trips/StopNumber';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { attempt, showToast } from '../../../components/ui/feedback';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { facts } from '../../../i18n/route-words';
import { space } from '../../../theme';
import { removeDraftStop } from '../store';

interface DraftStopCardProps {
  planned: PlannedStop;
  stop: DraftStop;
}

export function DraftStopCard({
  planned: { index, day, nights },
  stop,
}: DraftStopCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = stop;

  async function remove(): Promise<void> {
    const restore = await removeDraftStop(stop);
    showToast({
      message: t('drafts.removed', { name }),
      action: { label: t('common.undo'), run: restore },
    });
  }

  return (
    <Card testID="draft-stop" style={styles.card}>
      <StopNumber number={index + 1} />
      <Column grow style={styles.words}>
        <Text variant="cardTitle">{name}</Text>
        <Text variant="caption">
          {facts(t('routeWords.day', { day }), nights > 0 && t('common.nights', { count: nights }))}
        </Text>
      </Column>
      <IconButton
        icon="pencil-outline"
        color="muted"
        label={t('trips.editNamed', { name })}
        onPress={() => navigation.navigate('DraftStop', { index, stop })}
      />
      <IconButton
        icon="close"
        color="muted"
        label={t('drafts.remove', { name })}
        onPress={() => attempt(remove())}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: space.m,
    paddingLeft: space.m,
    paddingRight: space.xs,
  },
  words: { marginLeft: space.m },
});
