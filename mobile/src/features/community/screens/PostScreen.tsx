import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ErrorState } from '../../../components/ui/ErrorState';
import { Row } from '../../../components/ui/Row';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { Skeleton } from '../../../components/ui/Skeleton';
import { Text } from '../../../components/ui/Text';
import { refreshCommunity, usePost, useReplies } from '../store';
import { Byline } from './Byline';
import { DeleteOrReport } from './DeleteOrReport';
import { PagedList } from './PagedList';
import { PostHeading } from './PostHeading';

export function PostScreen({ route }: StaticScreenProps<{ postId: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: post, error } = usePost(route.params.postId);
  const replies = useReplies(route.params.postId);

  // On a weak signal, the traveller may be on another screen by then.
  const leave = (): void => void (navigation.isFocused() && navigation.goBack());

  function renderState(): ReactNode {
    if (post === null) {
      return <EmptyState icon="forum-remove-outline" message={t('community.gone')} />;
    }
    return error ? (
      <ErrorState error={error} onRetry={refreshCommunity} />
    ) : (
      <Skeleton cards={1} linesPerCard={5} />
    );
  }

  return (
    <Screen
      title={t('community.post')}
      leave="back"
      actions={post && <DeleteOrReport item={post} color="onShell" onDeleted={leave} />}>
      {post ? (
        <PagedList
          pages={replies}
          header={
            <Column gap="s">
              <PostHeading post={post} />
              <Byline of={post} />
              <Text variant="field" selectable>
                {post.body}
              </Text>
              <Row spread>
                <Text variant="section">{t('community.replies', { count: post.replyCount })}</Text>
                <Button
                  small
                  icon="reply"
                  label={t('community.reply')}
                  onPress={() => navigation.navigate('Reply', { post })}
                />
              </Row>
            </Column>
          }
          renderItem={reply => (
            <Card>
              <Row gap="xs" style={styles.reply}>
                <Column grow gap="s">
                  <Byline of={reply} />
                  <Text color="heading" selectable>
                    {reply.body}
                  </Text>
                </Column>
                <DeleteOrReport key={reply.id} item={reply} />
              </Row>
            </Card>
          )}
        />
      ) : (
        <ScrollContent>{renderState()}</ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ reply: { alignItems: 'flex-start' } });
