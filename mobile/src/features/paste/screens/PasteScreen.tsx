import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { z } from 'zod';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { useSchemaForm } from '../../../components/form/use-schema-form';

const schema = z.object({ text: z.string().regex(/\S/, 'required') });
/** Of the window, which leaves the field whole above a keyboard. */
const FIELD_SHARE = 0.33;

export function PasteScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useSchemaForm(schema, { text: '' });

  /** It lasts while the preview is open, so that saving there closes this form with no question. */
  function preview(values: z.output<typeof schema>): Promise<void> {
    navigation.navigate('PastePreview', values);
    return new Promise(resolve => {
      const stop = navigation.addListener('focus', () => resolve(stop()));
    });
  }

  return (
    <FormScreen
      title={t('paste.title')}
      form={form}
      submitLabel={t('paste.read')}
      onSubmit={preview}>
      <TextField
        name="text"
        label={t('paste.text')}
        hint={t('paste.hint')}
        placeholder={t('paste.example')}
        multiline
        autoFocus
        autoCorrect={false}
        style={{ height: useWindowDimensions().height * FIELD_SHARE }}
      />
    </FormScreen>
  );
}
