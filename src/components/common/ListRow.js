// A row with a title and a subtitle. With `onPress` it is a button that ends in a chevron.
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/layout.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { AppText } from './AppText.js';
import { CircledIcon } from './CircledIcon.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** `trailing` replaces the chevron and lies outside the row's button, so it can be a control itself. */
export function ListRow({
  icon,
  leading,
  title,
  subtitle,
  color,
  trailing,
  hasDivider = true,
  isDisabled,
  onPress,
  children,
}) {
  const styles = useStyles(createStyles);
  const content = (
    <>
      {icon ? <CircledIcon name={icon} color={color} /> : leading}
      <View style={styles.text}>
        <AppText variant="title" color={color}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="bodySmall" color="textMuted">
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
    </>
  );
  return (
    <View style={[styles.row, hasDivider && styles.divider]}>
      {onPress ? (
        <Touchable isDisabled={isDisabled} onPress={() => onPress()} style={styles.content}>
          {content}
          {!trailing && <Icon name="chevron-forward" size={16} color="textMuted" />}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    divider: { borderBottomWidth: 1, borderBottomColor: colors.divider },
    content: {
      flex: 1,
      minHeight: 60,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 14,
      paddingVertical: 10,
    },
    text: { flex: 1, gap: 2 },
  });
