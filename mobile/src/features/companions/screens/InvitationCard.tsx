import { useNavigation } from '@react-navigation/native';
import { isChosenName, type Invitation } from '@sulear/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useBusy } from '../../../components/ui/use-busy';
import { useSession } from '../../account';
import { accept, confirmAndDecline } from '../actions';

interface InvitationCardProps {
  invitation: Invitation;
  style?: StyleProp<ViewStyle>;
}

export function InvitationCard({ invitation, style }: InvitationCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [accepting, whileAccepting] = useBusy();
  const [declining, whileDeclining] = useBusy();
  const myName = useSession(session => session.user?.displayName ?? '');
  const isNamed = isChosenName(myName);
  const { tripName: name, invitedBy } = invitation;
  return (
    <Card testID="invitation" style={style}>
      <Row>
        <Icon name="email-outline" size={18} color="muted" />
        <Text variant="caption" numberOfLines={2} grow>
          {t('companions.from', { name: invitedBy })}
        </Text>
      </Row>
      <Text role="heading" variant="button" numberOfLines={3}>
        {name}
      </Text>
      {isNamed ? (
        <Row>
          <Text grow>{t('companions.acceptHelp', { name: myName })}</Text>
          <IconButton
            icon="pencil-outline"
            color="muted"
            label={t('companions.rename')}
            onPress={() => navigation.navigate('AccountForm')}
          />
        </Row>
      ) : (
        <Text>{t('companions.acceptHelpUnnamed')}</Text>
      )}
      <Row wrap>
        <Button
          small
          label={t('companions.accept')}
          aria-label={t('companions.acceptNamed', { name })}
          busy={accepting}
          disabled={declining}
          onPress={() =>
            isNamed
              ? whileAccepting(accept(invitation))
              : navigation.navigate('Join', { invitation })
          }
          style={styles.action}
        />
        <Button
          small
          look="outline"
          label={t('companions.decline')}
          aria-label={t('companions.declineNamed', { name })}
          busy={declining}
          disabled={accepting}
          onPress={() => whileDeclining(confirmAndDecline(invitation))}
          style={styles.action}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
