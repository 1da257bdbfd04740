import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/ui/Badge';
import { confirm } from '../../../components/ui/feedback';
import { Touchable } from '../../../components/ui/Touchable';
import { i18n } from '../../../i18n';
import { space } from '../../../theme';

export function explainSampleRoads(): void {
  void confirm({
    title: i18n.t('route.sampleRoads'),
    message: i18n.t('route.sampleRoadsHelp'),
    confirmLabel: i18n.t('common.close'),
    cancelLabel: null,
  });
}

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
