import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { useDraft } from '../store';

interface LastDraftCardProps {
  onPress: () => void;
}

export function LastDraftCard({ onPress }: LastDraftCardProps): ReactNode {
  const { t } = useTranslation();
  const draft = useDraft(state => state.kept);
  return (
    draft && (
      <Card onPress={onPress}>
        <Text variant="section">{t('drafts.last')}</Text>
        <Text variant="cardTitle">{draft.response.name}</Text>
        <Text numberOfLines={2}>{draft.stops.map(stop => stop.name).join(' · ')}</Text>
      </Card>
    )
  );
}
