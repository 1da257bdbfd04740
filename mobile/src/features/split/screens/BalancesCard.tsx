import { useNavigation } from '@react-navigation/native';
import type { TripContent } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { nameOf, useLedger, useParty } from '../party';
import { useBalanceWords } from './use-balance-words';

/** Nothing for someone who travels alone. */
export function BalancesCard({ content }: { content: TripContent }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = useBalanceWords();
  const party = useParty(content);
  const { balances } = useLedger(party, content);
  const mine = balances.find(({ traveller }) => traveller === party.me);
  const others = balances.filter(balance => balance !== mine);
  const open = others
    .filter(({ balanceBRL }) => Number(balanceBRL) !== 0)
    .map(({ traveller, balanceBRL }) => `${nameOf(traveller)} ${words(balanceBRL)}`);
  const [newcomer] = party.newcomers;

  return (
    (open.length > 0 || others.some(({ traveller }) => !traveller.left)) && (
      <Card
        testID="balances"
        onPress={() => navigation.navigate('Balances', { tripId: content.trip.id })}>
        <Row>
          <Column grow>
            <Text variant="strong" color={party.me ? undefined : 'warning'}>
              {party.me ? words(mine?.balanceBRL ?? '0', 'mine') : t('split.sayWhoIAm')}
            </Text>
            {open.length > 0 && (
              <Text variant="caption" numberOfLines={4}>
                {open.join('\n')}
              </Text>
            )}
            {party.me && newcomer && (
              <Text variant="caption" color="warning">
                {t('split.whoIs', { name: newcomer.displayName })}
              </Text>
            )}
          </Column>
          <Icon name="chevron-right" color="muted" size={20} />
        </Row>
      </Card>
    )
  );
}
