import { useNavigation, useRoute } from '@react-navigation/native';
import { newPostSchema, POST_KINDS } from '@sulear/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipsField } from '../../../components/form/ChipsField';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { useSchemaForm } from '../../../components/form/use-schema-form';
import { Text } from '../../../components/ui/Text';
import { useSession } from '../../account';
import { CountryField } from '../../places';
import { publishPost, useFeedFilter } from '../store';
import { POST_ICONS } from './PostHeading';

export function NewPostScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const name = useSession(session => session.user?.displayName);
  const { kind = 'tip', country } = useFeedFilter();
  const form = useSchemaForm(newPostSchema, {
    kind,
    title: '',
    body: '',
    countryCode: country || null,
  });
  const kinds = POST_KINDS.map(value => ({
    value,
    label: t(`community.kinds.${value}`),
    icon: POST_ICONS[value],
  }));

  return (
    <FormScreen
      title={t('community.newPost')}
      form={form}
      submitLabel={t('community.publish')}
      onSubmit={(post, whileOpen) => whileOpen(publishPost(key, post)).then(navigation.goBack)}>
      <ChipsField name="kind" label={t('community.kind')} choices={kinds} />
      <TextField name="title" label={t('community.postTitle')} />
      <TextField name="body" label={t('community.body')} multiline />
      <CountryField name="countryCode" label={t('community.country')} optional />
      <Text variant="caption">{t('community.shownAs', { name })}</Text>
    </FormScreen>
  );
}
