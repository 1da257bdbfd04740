import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Column } from '../ui/Column';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { DrawerContext } from './Drawer';

interface DrawerTitleProps {
  children: ReactNode;
}

/** Has a Back of its own once the drawer is raised over the map's. */
export function DrawerTitle({ children }: DrawerTitleProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rest } = useContext(DrawerContext)!;
  return (
    <Row gap="xs">
      {rest === 'full' && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
          style={styles.back}
        />
      )}
      <Column grow>{children}</Column>
    </Row>
  );
}

const styles = StyleSheet.create({ back: { marginLeft: -space.m } });
