import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../ui/IconButton';
import { space } from '../../theme';

export function FloatingBack(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <IconButton
      look="floating"
      icon="arrow-left"
      label={t('common.back')}
      onPress={() => navigation.goBack()}
      style={[styles.back, { top }]}
    />
  );
}

const styles = StyleSheet.create({ back: { position: 'absolute', margin: space.l } });
