import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/ui/Badge';
import { Touchable } from '../../components/ui/Touchable';
import { confirm } from '../../stores/feedback';
import { space } from '../../theme';

interface SampleRoadsBadgeProps {
  top: number;
}

export function SampleRoadsBadge({ top }: SampleRoadsBadgeProps): ReactNode {
  const { t } = useTranslation();
  const title = t('route.sampleRoads');
  const explain = (): unknown =>
    confirm({
      title,
      message: t('route.sampleRoadsHelp'),
      confirmLabel: t('common.close'),
      cancelLabel: null,
    });
  return (
    <Touchable onPress={explain} style={[styles.place, { top }]}>
      <Badge tone="warning" icon="information-outline" label={title} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: space.l, justifyContent: 'center' },
});
