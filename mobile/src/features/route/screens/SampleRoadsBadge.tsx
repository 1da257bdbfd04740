import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/ui/Badge';
import { Touchable } from '../../../components/ui/Touchable';
import { space } from '../../../theme';
import { explainSampleRoads } from './explain-sample-roads';

interface SampleRoadsBadgeProps {
  top: number;
}

export function SampleRoadsBadge({ top }: SampleRoadsBadgeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable onPress={explainSampleRoads} style={[styles.place, { top }]}>
      <Badge tone="warning" icon="information-outline" label={t('route.sampleRoads')} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: space.l, justifyContent: 'center' },
});
