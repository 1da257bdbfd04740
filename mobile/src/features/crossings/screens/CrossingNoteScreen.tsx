import { useNavigation } from '@react-navigation/native';
import { noteAt } from '@sulear/core/itinerary';
import {
  crossingNoteBodySchema,
  MAX_WAIT_HOURS,
  numberBetween,
  type CrossingPlace,
} from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { changedValues } from '../../../components/form/changed-values';
import { FormScreen } from '../../../components/form/FormScreen';
import { NumberField } from '../../../components/form/NumberField';
import { TextField } from '../../../components/form/TextField';
import { typedNumber } from '../../../components/form/typed-values';
import { useSchemaForm } from '../../../components/form/use-schema-form';
import { Column } from '../../../components/ui/Column';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';
import { tripScreen, type TripView } from '../../trips';
import { saveCrossingNote } from '../actions';

interface CrossingNoteFormProps extends TripView {
  /** Not its row, which a re-route on another phone may take away in mid-sentence. */
  place: CrossingPlace;
  name: string;
  focus: 'wait' | 'text';
}

function waitOf({ hours, minutes }: Record<'hours' | 'minutes', number | null>): number | null {
  return hours === null ? minutes : Math.round(hours * 60) + (minutes ?? 0);
}

const { waitMinutes: waitSchema, text: textSchema } = crossingNoteBodySchema.shape;
const schema = z
  .object({
    hours: typedNumber(numberBetween(0, MAX_WAIT_HOURS).nullable()),
    minutes: typedNumber(waitSchema),
    text: textSchema,
  })
  .refine(typed => waitSchema.safeParse(waitOf(typed)).success, {
    path: ['hours'],
    error: `waitTooLong:${MAX_WAIT_HOURS}`,
  });

export const CrossingNoteScreen = tripScreen(CrossingNoteForm);

function CrossingNoteForm({ content, place, name, focus }: CrossingNoteFormProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { waitMinutes, text } = noteAt(content.crossingNotes, place);
  const form = useSchemaForm(schema, {
    hours: format.editable(waitMinutes && Math.floor(waitMinutes / 60)),
    minutes: format.editable((waitMinutes ?? 0) % 60 || null),
    text,
  });

  async function save(values: z.output<typeof schema>): Promise<void> {
    const { hours, minutes, ...note } = changedValues(form, values);
    const sameWait = hours === undefined && minutes === undefined;
    await saveCrossingNote(
      content.trip.id,
      place,
      sameWait ? note : { ...note, waitMinutes: waitOf(values) },
    );
    navigation.goBack();
  }

  return (
    <FormScreen title={name} form={form} onSubmit={save}>
      <Column gap="xs">
        <Row gap="m" style={styles.wait}>
          <Column grow>
            <NumberField
              name="hours"
              label={t('crossings.hours')}
              suffix="h"
              autoFocus={focus === 'wait'}
            />
          </Column>
          <Column grow>
            <NumberField name="minutes" label={t('crossings.minutes')} suffix="min" />
          </Column>
        </Row>
        <Text variant="caption">{t('crossings.waitHint')}</Text>
      </Column>
      <TextField
        name="text"
        label={t('crossings.note')}
        hint={t('crossings.noteHint')}
        multiline
        autoFocus={focus === 'text'}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ wait: { alignItems: 'flex-start' } });
