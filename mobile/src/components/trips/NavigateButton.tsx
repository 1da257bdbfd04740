import type { Point } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { openInMapApp } from '../../platform/map-app';
import { Button } from '../ui/Button';
import { showToast } from '../ui/feedback';

interface NavigateButtonProps {
  place: Point & { name: string };
  style?: StyleProp<ViewStyle>;
}

export function NavigateButton({ place, style }: NavigateButtonProps): ReactNode {
  const { t } = useTranslation();
  const open = (): Promise<void> =>
    openInMapApp(place, place.name).catch(() =>
      showToast({ message: t('routeWords.noMapApp'), tone: 'error' }),
    );
  return (
    <Button
      small
      look="outline"
      icon="navigation-variant-outline"
      label={t('routeWords.navigate')}
      onPress={open}
      style={style}
    />
  );
}
