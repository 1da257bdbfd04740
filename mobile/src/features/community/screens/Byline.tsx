import type { Post, Reply } from '@sulear/core/contract';
import type { ReactNode } from 'react';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';

interface BylineProps {
  of: Post | Reply;
}

export function Byline({ of: { authorName, createdAt } }: BylineProps): ReactNode {
  return <Text variant="caption">{`${authorName} · ${useFormat().date(createdAt)}`}</Text>;
}
