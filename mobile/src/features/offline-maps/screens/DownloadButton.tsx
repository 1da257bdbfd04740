import type { Shortage, StretchStatus } from '@sulear/core/offline-maps';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { attempt } from '../../../components/ui/feedback';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { colors, size } from '../../../theme';
import { useDownload } from './use-download';

interface DownloadButtonProps {
  name: string;
  status: StretchStatus;
  onStart: () => Promise<Shortage | null>;
  onPause: () => Promise<void>;
}

const BUTTONS = {
  none: { action: 'download', icon: 'tray-arrow-down' },
  outdated: { action: 'download', icon: 'tray-arrow-down' },
  queued: { action: 'pause', icon: 'pause-circle-outline' },
  downloading: { action: 'pause', icon: 'pause-circle-outline' },
  paused: { action: 'resume', icon: 'play-circle-outline' },
  failed: { action: 'retry', icon: 'refresh' },
  ready: null,
} as const;

/** The one thing to do about a download in its state, or a tick. */
export function DownloadButton({ name, status, onStart, onPause }: DownloadButtonProps): ReactNode {
  const { t } = useTranslation();
  const { busy, download } = useDownload(onStart);
  const button = BUTTONS[status];
  return button && !busy ? (
    <IconButton
      icon={button.icon}
      label={t(`offlineMaps.actions.${button.action}`, { name })}
      onPress={button.action === 'pause' ? () => attempt(onPause()) : download}
    />
  ) : (
    <View aria-hidden style={styles.sign}>
      {busy ? <ActivityIndicator color={colors.heading} /> : <Icon name="check-circle" size={24} />}
    </View>
  );
}

const styles = StyleSheet.create({ sign: { width: size.target, alignItems: 'center' } });
