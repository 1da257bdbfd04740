import type { Point } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { i18n } from '../../i18n';
import { openInMapApp } from '../../platform/map-app';
import { Button } from '../ui/Button';
import { showToast } from '../ui/feedback';

interface NavigateButtonProps {
  place: Point & { name: string };
  style?: StyleProp<ViewStyle>;
}

export function navigateTo(place: NavigateButtonProps['place']): Promise<void> {
  return openInMapApp(place, place.name).catch(() =>
    showToast({ message: i18n.t('routeWords.noMapApp'), tone: 'error' }),
  );
}

export function NavigateButton({ place, style }: NavigateButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      small
      look="outline"
      icon="navigation-variant-outline"
      label={t('routeWords.navigate')}
      onPress={() => navigateTo(place)}
      style={style}
    />
  );
}
