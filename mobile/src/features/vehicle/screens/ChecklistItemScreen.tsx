import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { CHECKLIST_SECTIONS } from '@sulear/core/checklist';
import { foldName } from '@sulear/core/places';
import { checklistItemBodySchema } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChipsField } from '../../../components/form/ChipsField';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { useSchemaForm } from '../../../components/form/use-schema-form';
import { useTripContent } from '../../../data/library';
import { addChecklistItem } from '../actions';
import { sectionName } from './checklist-words';

const schema = checklistItemBodySchema.pick({ title: true, section: true }).extend({
  newSection: z
    .string()
    .transform(typed => typed.trim() || null)
    .pipe(checklistItemBodySchema.shape.section.nullable()),
});

type Params = { tripId: string; section?: string };

export function ChecklistItemScreen({ route }: StaticScreenProps<Params>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tripId } = route.params;
  const inUse = useTripContent(tripId)?.checklist.map(item => item.section) ?? [];
  const sections = [...new Set([...CHECKLIST_SECTIONS, ...inUse])].map(value => ({
    value,
    label: sectionName(value),
  }));
  const form = useSchemaForm(schema, {
    title: '',
    section: route.params.section ?? inUse.at(-1) ?? 'mechanics',
    newSection: '',
  });

  async function save({ title, section, newSection }: z.output<typeof schema>): Promise<void> {
    const namesake = sections.find(
      ({ label }) => newSection && foldName(label) === foldName(newSection),
    );
    await addChecklistItem(tripId, { title, section: namesake?.value ?? newSection ?? section });
    navigation.goBack();
  }

  return (
    <FormScreen title={t('vehicle.addItem')} form={form} onSubmit={save}>
      <TextField name="title" label={t('vehicle.item')} autoFocus />
      <ChipsField name="section" label={t('vehicle.section')} choices={sections} />
      <TextField name="newSection" label={t('vehicle.newSection')} />
    </FormScreen>
  );
}
