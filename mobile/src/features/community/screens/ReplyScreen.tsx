import { useNavigation, useRoute, type StaticScreenProps } from '@react-navigation/native';
import { newReplySchema, type Post } from '@sulear/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { useSchemaForm } from '../../../components/form/use-schema-form';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { publishReply } from '../store';
import { PostHeading } from './PostHeading';

export function ReplyScreen({ route }: StaticScreenProps<{ post: Post }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const { post } = route.params;
  const form = useSchemaForm(newReplySchema, { body: '' });

  return (
    <FormScreen
      title={t('community.reply')}
      form={form}
      submitLabel={t('community.send')}
      onSubmit={(reply, whileOpen) =>
        whileOpen(publishReply(key, post.id, reply)).then(navigation.goBack)
      }>
      <TextField name="body" label={t('community.yourReply')} multiline autoFocus />
      <Card>
        <PostHeading post={post} />
        <Text>{post.body}</Text>
      </Card>
    </FormScreen>
  );
}
