import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { memo, type ReactNode } from 'react';
import { colors, type ColorName } from '../../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export const Icon = memo(function Icon({
  name,
  size = 22,
  color = 'heading',
}: IconProps): ReactNode {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
});
