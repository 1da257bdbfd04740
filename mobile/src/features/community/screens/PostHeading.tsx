import type { Post, PostKind } from '@sulear/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/ui/Badge';
import { Flag } from '../../../components/ui/Flag';
import type { IconName } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';

export const POST_ICONS: Record<PostKind, IconName> = {
  report: 'notebook-outline',
  tip: 'lightbulb-outline',
  help: 'lifebuoy',
};

interface PostHeadingProps {
  post: Post;
}

export function PostHeading({ post: { kind, countryCode, title } }: PostHeadingProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Row wrap>
        <Badge
          label={t(`community.kinds.${kind}`)}
          icon={POST_ICONS[kind]}
          tone={kind === 'help' ? 'warning' : 'neutral'}
        />
        {countryCode ? (
          <Row gap="xs">
            <Flag country={countryCode} />
            <Text variant="caption">{format.country(countryCode)}</Text>
          </Row>
        ) : null}
      </Row>
      <Text variant="button">{title}</Text>
    </>
  );
}
