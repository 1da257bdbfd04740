import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { CHECKLIST_SECTIONS } from '@sulear/core/checklist';
import { foldName } from '@sulear/core/places';
import { checklistItemBodySchema, type ChecklistItem } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { changedValues } from '../../../components/form/changed-values';
import { ChipsField } from '../../../components/form/ChipsField';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { useSchemaForm } from '../../../components/form/use-schema-form';
import { useTripContent } from '../../../data/library';
import { addChecklistItem, updateChecklistItem } from '../actions';
import { itemTitle, sectionName } from './checklist-words';

const schema = checklistItemBodySchema.pick({ title: true, section: true }).extend({
  newSection: z
    .string()
    .transform(typed => typed.trim() || null)
    .pipe(checklistItemBodySchema.shape.section.nullable()),
});

type Params = { tripId: string; section?: string; item?: ChecklistItem };

export function ChecklistItemScreen({ route }: StaticScreenProps<Params>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tripId, item } = route.params;
  const inUse = useTripContent(tripId)?.checklist.map(({ section }) => section) ?? [];
  const sections = [...new Set([...CHECKLIST_SECTIONS, ...inUse])].map(value => ({
    value,
    label: sectionName(value),
  }));
  const form = useSchemaForm(schema, {
    title: item ? itemTitle(item) : '',
    section: item?.section ?? route.params.section ?? inUse.at(-1) ?? 'mechanics',
    newSection: '',
  });

  async function save({ newSection, ...values }: z.output<typeof schema>): Promise<void> {
    const namesake = sections.find(
      ({ label }) => newSection && foldName(label) === foldName(newSection),
    );
    const typedSection = newSection ? { section: namesake?.value ?? newSection } : {};
    await (item
      ? updateChecklistItem(item.id, { ...changedValues(form, values), ...typedSection })
      : addChecklistItem(tripId, { ...values, ...typedSection }));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(item ? 'vehicle.editItem' : 'vehicle.addItem')}
      form={form}
      onSubmit={save}>
      <TextField name="title" label={t('vehicle.item')} autoFocus />
      <ChipsField name="section" label={t('vehicle.section')} choices={sections} />
      <TextField name="newSection" label={t('vehicle.newSection')} />
    </FormScreen>
  );
}
