import { useNavigation } from '@react-navigation/native';
import { distinctPassages, passagesOf } from '@sulear/core/estimate';
import { isSameCrossing, type Itinerary } from '@sulear/core/itinerary';
import { currencyOf } from '@sulear/core/money';
import {
  EXPENSE_CATEGORIES,
  plannedCostBodySchema,
  type CrossingPlace,
  type ExpenseCategory,
} from '@sulear/core/records';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { changedValues } from '../../../../components/form/changed-values';
import { ChipsField } from '../../../../components/form/ChipsField';
import { FieldFrame } from '../../../../components/form/FieldFrame';
import { FormScreen } from '../../../../components/form/FormScreen';
import { Select } from '../../../../components/form/Select';
import { TextField } from '../../../../components/form/TextField';
import { useSchemaForm } from '../../../../components/form/use-schema-form';
import { stopName } from '../../../../components/trips/stop-name';
import { i18n } from '../../../../i18n';
import { useFormat } from '../../../../i18n/format';
import { crossingName } from '../../../crossings';
import {
  blankMoney,
  MoneyFields,
  moneyText,
  RateField,
  typedMoney,
  ValueInReais,
} from '../../../money';
import type { TripView } from '../../../trips';
import {
  deletePlannedCost,
  planCost,
  updatePlannedCost,
  type CostFields,
} from '../../planned-costs';
import { CATEGORY_ICONS } from '../category-icons';
import { useForecastWords } from '../forecast/use-forecast-words';

interface PlannedCostFormProps extends TripView {
  costId?: string;
  /** What a new cost starts with. */
  category?: ExpenseCategory;
  at?: CrossingPlace;
}

type Anchor = Pick<CostFields, 'stopId' | 'crossing'>;

interface Choice {
  label: string;
  anchor: Anchor;
  countryCode?: string | null;
}

const { shape } = plannedCostBodySchema;
const schema = z.object({
  name: shape.name,
  money: typedMoney(shape.amount),
  perPerson: z.boolean(),
  category: shape.category,
  choice: z.string(),
});

function isSameAnchor(a: Anchor, b: Anchor): boolean {
  return a.crossing && b.crossing
    ? isSameCrossing(a.crossing, b.crossing)
    : a.stopId === b.stopId && a.crossing === b.crossing;
}

/** Where a cost can fall. Its `own` place stays among them after it has left the route. */
function choicesOf(itinerary: Itinerary, own: Anchor): Choice[] {
  const choices: Choice[] = [
    { label: i18n.t('forecast.wholeTrip'), anchor: { stopId: null, crossing: null } },
    ...itinerary.stops.map(planned => ({
      label: `${planned.index + 1}. ${stopName(planned)}`,
      anchor: { stopId: planned.stop.id, crossing: null },
    })),
    ...distinctPassages(passagesOf(itinerary)).map(({ crossing, place }) => ({
      label: crossingName(crossing),
      anchor: { stopId: null, crossing: place },
      countryCode: crossing.part?.countryCode,
    })),
  ];
  return choices.some(({ anchor }) => isSameAnchor(anchor, own))
    ? choices
    : [...choices, { label: i18n.t('plannedCosts.offRoute'), anchor: own }];
}

export function PlannedCostForm({
  content,
  itinerary,
  costId,
  category,
  at,
}: PlannedCostFormProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useForecastWords();
  const navigation = useNavigation();
  const [cost] = useState(() => content.plannedCosts.find(({ id }) => id === costId));
  const own = { stopId: cost?.stopId ?? null, crossing: cost?.crossing ?? at ?? null };
  const [choices] = useState(() => choicesOf(itinerary, own));
  const first = choices.findIndex(({ anchor }) => isSameAnchor(anchor, own));
  const ofCrossing = at && (at.between === 'ferry' ? 'tolls' : 'border');
  const form = useSchemaForm(schema, {
    name: cost?.name ?? (at ? choices[first]!.label : ''),
    money: moneyText(cost ?? blankMoney(currencyOf(choices[first]!.countryCode ?? null)), format),
    perPerson: cost?.perPerson ?? false,
    category: cost?.category ?? category ?? ofCrossing ?? 'other',
    choice: String(first),
  });
  const { field: where } = useController({ control: form.control, name: 'choice' });
  const anchorAt = (choice: string): Anchor => choices[Number(choice)]!.anchor;

  async function save(values: z.output<typeof schema>): Promise<void> {
    if (cost) {
      const { money, choice, ...rest } = changedValues(form, values);
      await updatePlannedCost(cost.id, { ...rest, ...money, ...(choice && anchorAt(choice)) });
    } else {
      const { money, choice, ...rest } = values;
      await planCost(content.trip.id, { ...rest, ...money, ...anchorAt(choice) });
    }
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(cost ? 'plannedCosts.edit' : 'plannedCosts.add')}
      form={form}
      onSubmit={save}
      pinned={<ValueInReais dated={!cost} />}
      removal={
        cost && {
          label: t('plannedCosts.remove'),
          run: () => deletePlannedCost(cost.id).then(() => navigation.goBack()),
        }
      }>
      <TextField
        name="name"
        label={t('plannedCosts.name')}
        placeholder={t('plannedCosts.examples')}
        autoFocus={!cost && !at}
      />
      <MoneyFields label={t('money.amount')} autoFocus={Boolean(at)} />
      <RateField saved={cost} />
      <ChipsField
        name="perPerson"
        label={t('plannedCosts.who')}
        choices={[
          { value: false, label: t('plannedCosts.forAll') },
          { value: true, label: t('plannedCosts.perPerson') },
        ]}
      />
      <FieldFrame
        label={t('plannedCosts.where')}
        hint={anchorAt(where.value).crossing ? t('plannedCosts.eachTime') : undefined}>
        <Select
          label={t('plannedCosts.where')}
          options={choices.map(({ label }, index) => ({ value: String(index), label }))}
          value={where.value}
          onChange={where.onChange}
        />
      </FieldFrame>
      <ChipsField
        name="category"
        label={t('costs.category')}
        choices={EXPENSE_CATEGORIES.map(value => ({
          value,
          label: words.category(value),
          icon: CATEGORY_ICONS[value],
        }))}
      />
    </FormScreen>
  );
}
