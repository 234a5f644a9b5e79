// The top of Profile: who is signed in, their tier, and the way to Settings.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { formatShortDate } from '../../../domain/format.js';
import { useProStatus } from '../../hooks/useProStatus.js';
import { RADII, SPACING } from '../../theme/layout.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { AppText } from '../common/AppText.js';
import { Badge } from '../common/Badge.js';
import { Icon } from '../common/Icon.js';
import { IconButton } from '../common/IconButton.js';

// Lets a long email wrap before its domain.
const ZERO_WIDTH_SPACE = '\u200B';
const STATUS_LABELS = { free: 'Free account', lapsed: 'Pro has ended', unverified: 'Pro is paused' };

function formatProStatus({ status, entitlement }) {
  if (status !== 'active') return STATUS_LABELS[status];
  if (entitlement.expiresAt === null) return 'with no end date';
  return `${entitlement.willRenew ? 'renews' : 'until'} ${formatShortDate(entitlement.expiresAt)}`;
}

function Avatar({ user }) {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.avatarRing}>
      <View style={[styles.avatar, user && styles.memberAvatar]}>
        {user ? (
          <AppText variant="displaySmall" color="background" maxFontSizeMultiplier={1}>
            {user.email[0].toUpperCase()}
          </AppText>
        ) : (
          <Icon name="person-outline" size={26} color="textSecondary" />
        )}
      </View>
    </View>
  );
}

export function ProfileHeader({ user }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const proStatus = useProStatus();
  return (
    <View style={styles.header}>
      <Avatar user={user} />
      <View style={styles.identity}>
        <AppText variant="title" role="heading" numberOfLines={2}>
          {user ? user.email.replace('@', `${ZERO_WIDTH_SPACE}@`) : 'Your profile'}
        </AppText>
        <View style={styles.status}>
          {user?.role === 'moderator' && <Badge label="Moderator" color="success" />}
          {proStatus.status === 'active' && <Badge label="Pro" />}
          <AppText variant="bodySmall" color="textMuted">
            {user ? formatProStatus(proStatus) : 'Not signed in'}
          </AppText>
        </View>
      </View>
      <IconButton
        icon="settings-outline"
        label="Open settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.lg },
    avatarRing: {
      padding: SPACING.xs,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.textMuted,
      borderRadius: RADII.full,
    },
    avatar: {
      width: 60,
      height: 60,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.full,
      backgroundColor: colors.surface,
    },
    memberAvatar: { backgroundColor: colors.headlineEmphasis },
    identity: { flex: 1, gap: 6 },
    status: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: SPACING.sm,
      rowGap: SPACING.xs,
    },
  });
