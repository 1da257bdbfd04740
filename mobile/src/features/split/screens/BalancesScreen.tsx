import { useNavigation } from '@react-navigation/native';
import { travellerOf } from '@sulear/core/balances';
import { HOME_CURRENCY } from '@sulear/core/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Notice } from '../../../components/ui/Notice';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { SumCard } from '../../../components/ui/SumCard';
import { SumRow } from '../../../components/ui/SumRow';
import { useFormat } from '../../../i18n/format';
import { facts } from '../../../i18n/route-words';
import type { TripView } from '../../trips';
import { labelOf, nameOf, twinsNote, useLedger, useParty } from '../party';
import { NewcomerQuestion } from './NewcomerQuestion';
import { useBalanceWords } from './use-balance-words';

const SUM_LINES = [
  ['paidBRL', 'shareBRL'],
  ['repaidBRL', 'receivedBRL'],
] as const;

export function BalancesScreen({ content }: TripView): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const words = useBalanceWords();
  const party = useParty(content);
  const { balances, debts, repayments, unsplit } = useLedger(party, content);
  const { id: tripId, name } = content.trip;
  // Two who were merged into one must still find the way back.
  const isAlone = balances.every(
    ({ traveller }) => traveller === party.me && traveller.records.length === 1,
  );
  const addButton = (
    <Button
      small={!isAlone}
      look={isAlone ? 'black' : 'outline'}
      icon="account-plus-outline"
      label={t('split.add')}
      onPress={() => navigation.navigate('NewTraveller', { tripId })}
    />
  );

  return (
    <Screen title={t('split.title')} subtitle={name} leave="back">
      {isAlone ? (
        <ScrollContent>
          <EmptyState icon="account-multiple-outline" message={t('split.empty')}>
            {addButton}
          </EmptyState>
        </ScrollContent>
      ) : (
        <ScrollContent>
          <NewcomerQuestion content={content} />
          {debts.length > 0 && (
            <SumCard
              testID="debts"
              title={t('split.toSettle')}
              action={
                <Button
                  small
                  label={t('repayments.add')}
                  onPress={() => navigation.navigate('Repayment', { tripId })}
                />
              }>
              {debts.map(({ from, to, amountBRL }) => (
                <SumRow
                  key={from.id + to.id}
                  label={t('split.pays', { from: nameOf(from), to: nameOf(to) })}
                  amountBRL={amountBRL}
                  onPress={() =>
                    navigation.navigate('Repayment', { tripId, fromId: from.id, toId: to.id })
                  }
                />
              ))}
            </SumCard>
          )}
          <SumCard testID="travellers" title={t('split.balances')} action={addButton}>
            {balances.map(({ traveller, balanceBRL, ...sums }) => (
              <SumRow
                key={traveller.id}
                label={labelOf(party, traveller)}
                outcome={words(balanceBRL)}
                notes={[
                  ...SUM_LINES.map(line =>
                    facts(
                      ...line
                        .filter(sum => Number(sums[sum]) > 0)
                        .map(sum => t(`split.sums.${sum}`, { amount: format.money(sums[sum]) })),
                    ),
                  ),
                  traveller.left && traveller.name !== null && t('split.left'),
                ]}
                onPress={
                  traveller.records[0] &&
                  (() => navigation.navigate('Traveller', { tripId, travellerId: traveller.id }))
                }
              />
            ))}
          </SumCard>
          {unsplit.length > 0 && party.me && party.present.length > 1 && (
            <Notice
              message={t('split.unsplit.count', { count: unsplit.length })}
              action={{
                label: t('split.unsplit.title'),
                onPress: () => navigation.navigate('Unsplit', { tripId }),
              }}
            />
          )}
          {repayments.length > 0 && (
            <SumCard testID="repayments" title={t('repayments.title')}>
              {repayments.map(({ id, fromId, toId, date, amount, currency, amountBRL, twins }) => (
                <SumRow
                  key={id}
                  label={t('repayments.paid', {
                    from: nameOf(travellerOf(party, fromId)),
                    to: nameOf(travellerOf(party, toId)),
                  })}
                  amountBRL={amountBRL}
                  notes={[
                    facts(
                      format.date(date),
                      currency !== HOME_CURRENCY && format.roundMoney(amount, currency),
                    ),
                    twins.length > 0 && twinsNote({ twins }, format),
                  ]}
                  onPress={() => navigation.navigate('Repayment', { tripId, repaymentId: id })}
                />
              ))}
            </SumCard>
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
