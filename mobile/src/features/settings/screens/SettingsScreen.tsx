import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chips } from '../../../components/ui/Chips';
import { attempt } from '../../../components/ui/feedback';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { SettingsRow } from '../../../components/ui/SettingsRow';
import { Text } from '../../../components/ui/Text';
import { appVersion } from '../../../platform/app-version';
import { space } from '../../../theme';
import { useSession } from '../../account';
import { SavedMapsRow } from '../../offline-maps';
import { refreshPlan } from '../../subscription';
import { useSyncStatus } from '../../sync';
import { confirmAndDeleteAccount, confirmAndSignOut, exportAndTell } from '../actions';
import { chooseLanguage, useLanguageChoice } from '../language';
import { SettingsGroup } from './SettingsGroup';
import { usePlanStatus } from './use-plan-status';

const LANGUAGES = ['phone', 'pt', 'en'] as const;

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate, isFocused } = useNavigation();
  const user = useSession(session => session.user);
  const plan = usePlanStatus();
  const sync = useSyncStatus();
  useEffect(() => void refreshPlan(), []);

  return (
    <Screen title={t('settings.title')}>
      <ScrollContent>
        <SettingsGroup>
          <SettingsRow
            icon="account-circle-outline"
            title={user?.displayName ?? ''}
            detail={user?.email ?? ''}
            onPress={() => navigate('AccountForm')}
          />
          <SettingsRow
            icon="star-four-points-outline"
            title={plan.title}
            detail={plan.detail}
            onPress={() => navigate(plan.paid ? 'Subscription' : 'Paywall')}
          />
          <SettingsRow
            icon={sync.icon}
            title={t('sync.title')}
            detail={sync.label}
            tone={sync.needsAttention ? 'warning' : undefined}
            onPress={() => navigate('Sync')}
          />
          <SavedMapsRow />
        </SettingsGroup>

        <Text role="heading" variant="section" style={styles.section}>
          {t('settings.language')}
        </Text>
        <Chips
          label={t('settings.language')}
          choices={LANGUAGES.map(value => ({ value, label: t(`settings.languages.${value}`) }))}
          value={useLanguageChoice()}
          onChange={choice => attempt(chooseLanguage(choice))}
        />

        <Text role="heading" variant="section" style={styles.section}>
          {t('settings.data')}
        </Text>
        <SettingsGroup>
          <SettingsRow
            icon="export-variant"
            title={t('settings.export')}
            detail={t('settings.exportDetail')}
            onPress={exportAndTell}
          />
          <SettingsRow
            icon="shield-lock-outline"
            title={t('settings.privacy')}
            onPress={() => navigate('Privacy')}
          />
          <SettingsRow
            icon="earth"
            title={t('settings.credits')}
            onPress={() => navigate('Credits')}
          />
        </SettingsGroup>

        <Text role="heading" variant="section" style={styles.section}>
          {t('settings.account')}
        </Text>
        <SettingsGroup>
          <SettingsRow icon="logout" title={t('settings.signOut')} onPress={confirmAndSignOut} />
          <SettingsRow
            icon="trash-can-outline"
            title={t('settings.deleteAccount')}
            tone="danger"
            onPress={() => confirmAndDeleteAccount(isFocused)}
          />
        </SettingsGroup>
        <Text variant="caption" centered>
          {t('settings.version', { version: appVersion })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { marginTop: space.m } });
