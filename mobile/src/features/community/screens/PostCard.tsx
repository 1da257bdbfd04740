import { useNavigation } from '@react-navigation/native';
import type { Post } from '@sulear/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { Byline } from './Byline';
import { PostHeading } from './PostHeading';

interface PostCardProps {
  post: Post;
}

export function PostCard({ post }: PostCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { screen: 'Post', params: { postId: post.id } } as const;
  return (
    <Card
      testID="post"
      onPress={() => navigation.navigate('Tabs', { screen: 'CommunityTab', params })}>
      <PostHeading post={post} />
      <Text numberOfLines={3}>{post.body.replace(/\s+/g, ' ')}</Text>
      <Row spread wrap>
        <Byline of={post} />
        <Text variant="small">{t('community.replies', { count: post.replyCount })}</Text>
      </Row>
    </Card>
  );
}
