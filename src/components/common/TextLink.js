// A caption that acts as a button, with a full-size touch target.
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '../../theme/layout.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

export function TextLink({ label, color = 'accentText', isDisabled, onPress, style }) {
  return (
    <Touchable label={label} isDisabled={isDisabled} onPress={() => onPress()} style={[styles.link, style]}>
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_TARGET.standard, minWidth: TOUCH_TARGET.standard, justifyContent: 'center' },
});
