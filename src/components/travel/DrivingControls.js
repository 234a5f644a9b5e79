// The buttons over the driving view's map: leave the view, switch hands-free, and open Settings.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { FEATURES } from '../../../domain/access.js';
import { useCanUse, useFeatureGate } from '../../hooks/useFeatureAccess.js';
import { useServices } from '../../hooks/useServices.js';
import { useSetting } from '../../hooks/useSettings.js';
import { RADII, SPACING, TOUCH_TARGET } from '../../theme/layout.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { IconButton } from '../common/IconButton.js';
import { Touchable } from '../common/Touchable.js';

function HandsFreeSwitch() {
  const styles = useStyles(createStyles);
  const { settings, haptics } = useServices();
  const runWithFeature = useFeatureGate();
  const canReadAloud = useCanUse(FEATURES.readAloud);
  const isOn = useSetting('isHandsFreeEnabled') && canReadAloud;

  function toggleHandsFree() {
    haptics.playSelection();
    runWithFeature(FEATURES.readAloud, () => settings.updateSettings({ isHandsFreeEnabled: !isOn }));
  }

  return (
    <Touchable
      role="switch"
      label="Hands-free"
      aria-checked={isOn}
      onPress={toggleHandsFree}
      style={[styles.switch, isOn && styles.switchOn]}
    >
      <Icon
        name={isOn ? 'volume-high' : 'volume-mute-outline'}
        size={22}
        color={isOn ? 'background' : 'textMuted'}
      />
      <AppText
        variant="label"
        color={isOn ? 'background' : 'textPrimary'}
        maxFontSizeMultiplier={1.2}
        style={styles.switchLabel}
      >
        Hands-free
      </AppText>
    </Touchable>
  );
}

export function DrivingControls() {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const buttonProps = { variant: 'surface', size: TOUCH_TARGET.driving, style: styles.button };
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-down"
        label="Close the driving view"
        onPress={navigation.goBack}
        {...buttonProps}
      />
      <HandsFreeSwitch />
      <IconButton
        icon="options-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
        {...buttonProps}
      />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      justifyContent: 'space-between',
      gap: SPACING.sm,
      pointerEvents: 'box-none',
    },
    button: { borderRadius: RADII.full },
    switch: {
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingHorizontal: 14,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADII.full,
      backgroundColor: colors.surface,
    },
    switchOn: { backgroundColor: colors.textPrimary },
    switchLabel: { flexShrink: 1 },
  });
