import type { Stop } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Rail } from '../../../../components/trips/Rail';
import { Button } from '../../../../components/ui/Button';
import { Column } from '../../../../components/ui/Column';
import { attempt } from '../../../../components/ui/feedback';
import { IconButton } from '../../../../components/ui/IconButton';
import { Row } from '../../../../components/ui/Row';
import { Text } from '../../../../components/ui/Text';
import { removeStop, skipStop } from '../../../stops';

interface SkippedRowProps {
  stop: Stop;
}

export function SkippedRow({ stop }: SkippedRowProps): ReactNode {
  const { t } = useTranslation();
  const name = stop.name || t('places.pin');
  return (
    <Rail testID="skipped" icon="debug-step-over">
      <Row gap="xs">
        <Column grow>
          <Text numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <Text variant="caption">{t('route.skipped')}</Text>
        </Column>
        <Button
          small
          look="outline"
          label={t('route.putBack')}
          aria-label={`${t('route.putBack')}: ${name}`}
          onPress={() => attempt(skipStop(stop, false, t('stops.putBack', { name })))}
        />
        <IconButton
          icon="trash-can-outline"
          color="muted"
          label={`${t('common.delete')}: ${name}`}
          onPress={() => attempt(removeStop(stop, t('stops.deleted', { name })))}
        />
      </Row>
    </Rail>
  );
}

const styles = StyleSheet.create({ name: { textDecorationLine: 'line-through' } });
