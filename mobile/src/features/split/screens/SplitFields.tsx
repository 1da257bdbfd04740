import { travellerOf, usualSplit, type Split } from '@sulear/core/balances';
import { fromCentavos, toCentavos } from '@sulear/core/money';
import type { Decimal, TripContent } from '@sulear/core/records';
import { uniq } from 'es-toolkit/array/uniq';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDoubt } from '../../../components/form/doubts';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { Chips } from '../../../components/ui/Chips';
import { useFormat } from '../../../i18n/format';
import { choicesOf, useParty } from '../party';

interface SplitFieldsProps {
  content: TripContent;
  /** The sum to share, once it is known. */
  amountBRL: Decimal | null;
}

/** The payer and sharers of the form's `split`. Nothing for someone who travels alone. */
export function SplitFields({ content, amountBRL }: SplitFieldsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const party = useParty(content);
  const { field, fieldState } = useController<{ split: Split | null }, 'split'>({ name: 'split' });
  const [saved] = useState(field.value);
  const usual = usualSplit(party, party.me);
  const split = field.value ?? usual;
  const isHidden = usual.sharerIds.length === 0 && !split.payerId;
  useDoubt(
    'split',
    isHidden || saved || split.payerId
      ? null
      : { title: t('split.noPayer'), message: t('split.noPayerWhy') },
  );
  if (isHidden) {
    return null;
  }

  const idsNow = (ids: (string | null)[]): string[] =>
    uniq(ids.flatMap(id => (id ? travellerOf(party, id).id : [])));
  const [payerId = null] = idsNow([split.payerId]);
  const sharerIds = idsNow(split.sharerIds);
  // One who has left since stays a choice for an expense that names them.
  const listed = idsNow([usual, saved ?? split].flatMap(each => [...each.sharerIds, each.payerId]));
  const choices = choicesOf(
    party,
    listed.map(id => travellerOf(party, id)),
  );
  const share = amountBRL && sharerIds.length > 1 ? toCentavos(amountBRL) / sharerIds.length : 0;
  const each = t(Number.isInteger(share) ? 'split.each' : 'split.aboutEach', {
    amount: format.money(fromCentavos(Math.floor(share))),
  });

  const choosePayer = (id: string | null): void =>
    field.onChange({ ...(sharerIds.length > 0 ? split : usual), payerId: id });
  const toggleSharer = (toggled: string): void =>
    field.onChange({
      ...split,
      sharerIds: listed.filter(id => sharerIds.includes(id) !== (id === toggled)),
    });

  return (
    <>
      <FieldFrame label={t('split.paidBy')}>
        <Chips<string | null>
          label={t('split.paidBy')}
          choices={
            saved && !saved.payerId
              ? [{ value: null, label: t('split.notSplit') }, ...choices]
              : choices
          }
          value={payerId}
          onChange={choosePayer}
        />
      </FieldFrame>
      {payerId !== null && (
        <FieldFrame
          label={t('split.sharedBy')}
          hint={share ? each : undefined}
          problem={fieldState.error?.message}>
          <Chips
            quiet
            label={t('split.sharedBy')}
            choices={choices}
            ticked={sharerIds}
            onChange={toggleSharer}
          />
        </FieldFrame>
      )}
    </>
  );
}
