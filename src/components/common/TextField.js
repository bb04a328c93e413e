import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { RADII, SPACING } from '../../config/theme.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { createUseStyles, useTheme } from '../../hooks/useTheme.js';
import AppText, { getFontStyle } from './AppText.js';
import Icon from './Icon.js';

/** A labelled input with its error below. Other props go to TextInput. */
const TextField = ({ label, isLabelHidden, icon, trailing, error, style, ...inputProps }) => {
  const theme = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  // A line height makes iOS misalign a single-line input.
  const { fontFamily, fontSize } = getFontStyle(theme, { variant: 'heading', weight: 'medium' });
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText variant="label" color="secondaryText">
          {label}
        </AppText>
      )}
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon icon={icon} color="secondaryText" size={19} />}
        <TextInput
          aria-label={label}
          allowFontScaling={false}
          placeholderTextColor={theme.colors.secondaryText}
          keyboardAppearance={theme.isDark ? 'dark' : 'light'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { fontFamily, fontSize }]}
          {...inputProps}
        />
        {trailing}
      </View>
      {Boolean(error) && (
        <AppText variant="label" color="tooLate">
          {error}
        </AppText>
      )}
    </View>
  );
};

const useStyles = createUseStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.button,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.tooLate },
  // The box's border shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: SPACING.sm,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));

export default TextField;
