import type { PlannedStop } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { attempt } from '../../../../components/ui/feedback';
import { IconButton } from '../../../../components/ui/IconButton';
import { Row } from '../../../../components/ui/Row';
import { colors, space } from '../../../../theme';
import { deleteStop, skipAndTell, updateStop } from '../../../stops';

interface StopToolsProps {
  planned: PlannedStop;
  isLast: boolean;
  onShowOnMap: () => void;
}

export function StopTools({ planned, isLast, onShowOnMap }: StopToolsProps): ReactNode {
  const { t } = useTranslation();
  const { stop, index } = planned;
  const move = (steps: number): unknown => attempt(updateStop(stop, { index: index + steps }));
  return (
    <Row spread style={styles.tools}>
      <IconButton
        icon="arrow-up"
        label={t('route.moveUp')}
        disabled={index === 0}
        onPress={() => move(-1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('route.moveDown')}
        disabled={isLast}
        onPress={() => move(1)}
      />
      <IconButton icon="map-marker-outline" label={t('route.showOnMap')} onPress={onShowOnMap} />
      {!planned.behind && (
        <IconButton
          icon="debug-step-over"
          label={t('stopForm.skip')}
          onPress={() => attempt(skipAndTell(planned))}
        />
      )}
      <IconButton
        icon="trash-can-outline"
        color="danger"
        label={t('route.deleteStop')}
        onPress={() => attempt(deleteStop(planned))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tools: { paddingHorizontal: space.xs, borderTopWidth: 1, borderColor: colors.hairline },
});
