import type { TripContent } from '@sulear/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { attempt } from '../../../components/ui/feedback';
import { Text } from '../../../components/ui/Text';
import { useSession } from '../../account';
import { placeMember } from '../actions';
import { choicesOf, useParty } from '../party';

/** Asks whether a member is someone already named, starting with this phone's own. */
export function NewcomerQuestion({ content }: { content: TripContent }): ReactNode {
  const { t } = useTranslation();
  const party = useParty(content);
  const myId = useSession(session => session.user?.id);
  const member = party.newcomers.find(({ userId }) => userId === myId) ?? party.newcomers[0];
  const answers = [
    ...choicesOf(party, party.unclaimed),
    { value: null, label: t('split.noneOfThese') },
  ];
  return (
    member && (
      <Card testID="newcomer">
        <Text variant="cardTitle">
          {party.me ? t('split.whoIs', { name: member.displayName }) : t('split.whoAmI')}
        </Text>
        {answers.map(({ value, label }) => (
          <Button
            key={value}
            small
            look="outline"
            label={label}
            onPress={() => attempt(placeMember(content.trip.id, member, value))}
          />
        ))}
      </Card>
    )
  );
}
