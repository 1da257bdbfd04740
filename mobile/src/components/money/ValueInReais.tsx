import { toBRL } from '@sulear/core/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { useTypedMoney } from './use-typed-money';

/** What the form's `money` comes to, as it is typed. */
export function ValueInReais(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { amount, rateToBRL } = useTypedMoney();
  const value = amount && rateToBRL && format.money(toBRL(amount, rateToBRL));
  return (
    <Row spread wrap accessible aria-live="polite">
      <Text variant="section">{t('money.inReais')}</Text>
      <Text testID="in-reais" variant="drawerTitle" color={value ? 'heading' : 'muted'}>
        {value || 'R$ –'}
      </Text>
    </Row>
  );
}
