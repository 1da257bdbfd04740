import { useNavigation } from '@react-navigation/native';
import { MAX_MEMBERS } from '@sulear/core/contract';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Column';
import { IconButton } from '../../../components/ui/IconButton';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { SettingsRow } from '../../../components/ui/SettingsRow';
import { Text } from '../../../components/ui/Text';
import { owns, useStanding } from '../../../data/sharing';
import { facts } from '../../../i18n/route-words';
import { space } from '../../../theme';
import { useSession } from '../../account';
import { syncBriefly } from '../../sync';
import type { TripView } from '../../trips';
import { confirmAndRemove } from '../actions';
import { useMembers } from '../members';
import { LeaveButton } from './LeaveButton';
import { OpenInvitations } from './OpenInvitations';
import { PersonCard } from './PersonCard';

export function CompanionsScreen({ content: { trip } }: TripView): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const myId = useSession(session => session.user?.id);
  const members = useMembers(trip.id);
  const standing = useStanding(trip.id);
  const isOwner = owns(standing);
  const company = members.length > 1 ? 'together' : 'alone';
  // Somebody may have accepted since the last sync.
  useEffect(() => void syncBriefly(), []);

  return (
    <Screen title={t('companions.title')} subtitle={trip.name} leave="close">
      <ScrollContent style={styles.content}>
        <Text>{t(`companions.${standing === 'former' ? 'keepFirst' : company}`)}</Text>
        {isOwner && members.length < MAX_MEMBERS && (
          <Button
            icon="account-plus-outline"
            label={t('companions.invite')}
            onPress={() => navigation.navigate('Invite', { tripId: trip.id })}
          />
        )}
        <Column gap="s">
          <Text role="heading" variant="section">
            {t('companions.people', { count: members.length })}
          </Text>
          {members.map(member => {
            const { userId, displayName: name, role } = member;
            const removal = {
              label: t('companions.remove'),
              spoken: t('companions.removeNamed', { name }),
              run: () => confirmAndRemove(trip.id, member),
            };
            return (
              <PersonCard
                key={userId}
                name={name}
                detail={facts(
                  userId === myId && t('companions.you'),
                  t(`companions.roles.${role}`),
                )}
                removal={isOwner && userId !== myId ? removal : undefined}>
                {userId === myId && (
                  <IconButton
                    icon="pencil-outline"
                    color="muted"
                    label={t('companions.rename')}
                    onPress={() => navigation.navigate('AccountForm')}
                  />
                )}
              </PersonCard>
            );
          })}
        </Column>
        {isOwner && <OpenInvitations tripId={trip.id} />}
        <SettingsRow
          icon="scale-balance"
          title={t('split.title')}
          detail={t('companions.splitHelp')}
          onPress={() => navigation.navigate('Balances', { tripId: trip.id })}
        />
        {standing === 'companion' && <LeaveButton trip={trip} />}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: space.l } });
