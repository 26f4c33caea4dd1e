import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Touchable } from '../../../components/common';
import { FieldFrame, FormField, TextField } from '../../../components/forms';
import { colors } from '../../../constants/colors';
import { INK_COLOR_OPTIONS } from '../../../constants/printColors';
import { radius, sizes } from '../../../constants/spacing';
import { isHexColor } from '../../../features/templates/blockStyle';

const Swatch = ({ color = colors.card, icon, isSelected, ...props }) => (
  <Touchable
    role="radio"
    aria-checked={isSelected}
    style={[styles.target, isSelected && styles.selected]}
    {...props}
  >
    <View style={[styles.swatch, { backgroundColor: color }]}>
      {Boolean(icon) && <Icon name={icon} size={18} color="textSecondary" />}
    </View>
  </Touchable>
);

const ColorField = ({
  ref,
  label,
  options = INK_COLOR_OPTIONS,
  emptyLabel = 'Standard',
  value,
  error,
  onChange,
}) => {
  const [isCustom, setIsCustom] = useState(
    Boolean(value) && !options.some(option => option.value === value),
  );
  const swatches = [
    { value: '', label: emptyLabel, icon: 'format-color-reset' },
    ...options,
  ];

  const chooseColor = color => {
    setIsCustom(false);
    onChange(color);
  };

  const changeCode = text => {
    const digits = text.replace(/[#\s]/g, '');
    onChange(digits && `#${digits}`);
  };

  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} style={styles.swatches}>
        {swatches.map(swatch => (
          <Swatch
            key={swatch.value}
            label={swatch.label}
            icon={swatch.icon}
            color={swatch.value || undefined}
            isSelected={!isCustom && swatch.value === value}
            onPress={() => chooseColor(swatch.value)}
          />
        ))}
        <Swatch
          label="Your own color"
          icon="colorize"
          isSelected={isCustom}
          onPress={() => setIsCustom(true)}
        />
      </View>
      {isCustom && (
        <TextField
          ref={ref}
          label="Color code"
          kind="code"
          placeholder={colors.brand}
          value={value}
          error={error}
          onChange={changeCode}
        />
      )}
    </FieldFrame>
  );
};

const validateColor = value =>
  value && !isHexColor(value)
    ? `Enter a code of six characters, such as ${colors.brand}.`
    : undefined;

export const FormColorField = props => (
  <FormField as={ColorField} validateFormat={validateColor} {...props} />
);

const styles = StyleSheet.create({
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 3,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radius.pill,
  },
  selected: { borderColor: colors.brand },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.pill,
  },
});
