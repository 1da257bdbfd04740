import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Column';
import { RoadSouth } from '../../../components/ui/RoadSouth';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useIsSlow } from '../../../components/ui/use-is-slow';
import { colors, radius, space } from '../../../theme';
import { startImport } from '../../import';
import { useAwaitsFirstSync } from '../../sync';

export function FirstTrip(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const help = useIsSlow(useAwaitsFirstSync()) ? t('sync.awaitsFirst') : t('home.firstTripHelp');
  const planWithAi = (): void =>
    navigation.navigate('Tabs', { screen: 'PlanTab', params: { screen: 'NewDraft', pop: true } });

  return (
    <View style={styles.grow}>
      <View style={styles.picture}>
        <RoadSouth />
      </View>
      <Column gap="s" style={styles.card}>
        <Text role="heading" variant="drawerTitle">
          {t('home.firstTrip')}
        </Text>
        <Text style={styles.help}>{help}</Text>
        <Button
          icon="plus"
          label={t('trips.newTrip')}
          onPress={() => navigation.navigate('TripForm')}
        />
        <Row wrap style={styles.others}>
          <Button
            small
            look="outline"
            label={t('routeFiles.import')}
            onPress={startImport}
            style={styles.grow}
          />
          <Button
            small
            look="outline"
            label={t('drafts.title')}
            onPress={planWithAi}
            style={styles.grow}
          />
        </Row>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  picture: { flexGrow: 1, marginHorizontal: -space.gutter },
  card: { padding: space.gutter, borderRadius: radius.drawer, backgroundColor: colors.sheet },
  others: { rowGap: space.s },
  help: { marginBottom: space.s },
});
