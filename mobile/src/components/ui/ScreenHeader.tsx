import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../../theme';
import { Column } from './Column';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** How the screen is left. A tab's first screen has neither. */
  leave?: 'back' | 'close';
  actions?: ReactNode;
}

/** A screen's title, on the black shell. */
export function ScreenHeader({ title, subtitle, leave, actions }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <Row gap="xs" style={[styles.header, { marginTop: top + space.m }]}>
      {leave && (
        <IconButton
          icon={leave === 'back' ? 'arrow-left' : 'close'}
          label={t(`common.${leave}`)}
          color="onShell"
          onPress={() => navigation.goBack()}
          style={styles.leave}
        />
      )}
      <Column grow>
        <Text
          role="heading"
          variant={leave ? 'drawerTitle' : 'screenTitle'}
          color="onShell"
          numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="onShellMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: size.target, marginBottom: space.m, paddingHorizontal: space.gutter },
  leave: { marginLeft: -space.m },
});
