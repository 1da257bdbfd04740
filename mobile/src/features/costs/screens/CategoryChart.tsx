import type { Spending } from '@sulear/core/estimate';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { Icon } from '../../../components/ui/Icon';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';
import { space } from '../../../theme';
import { CATEGORY_ICONS } from './category-icons';

interface CategoryChartProps {
  spent: Spending;
}

/** A bar for each category's share of what was spent. */
export function CategoryChart({ spent }: CategoryChartProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card testID="categories" style={styles.card}>
      <Text role="heading" variant="section">
        {t('costs.byCategory')}
      </Text>
      {spent.categories.map(({ category, amountBRL }) => {
        const name = t(`costs.categories.${category}`);
        const share = Number(amountBRL) / Number(spent.totalBRL);
        return (
          <Row key={category} gap="m" accessible>
            <Icon name={CATEGORY_ICONS[category]} />
            <Column grow gap="xs">
              <Row spread wrap>
                <Text color="heading">
                  {name}
                  <Text variant="caption"> · {format.number(share * 100)}%</Text>
                </Text>
                <Text variant="strong">{format.money(amountBRL)}</Text>
              </Row>
              <View aria-hidden>
                <ProgressBar label={name} share={share} />
              </View>
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.m } });
