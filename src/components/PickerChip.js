import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { Chip } from './Chip';
import { Sheet } from './Sheet';
import { CONTROL_HEIGHT, RADII, SPACING } from '../constants/layout';
import { TYPE_SCALE } from '../constants/typeScale';
import { useLocale } from '../hooks/useLocale';
import { createStyleHook, usePalette } from '../hooks/usePalette';

/**
 * A filter chip that opens the native Picker in a sheet. `options` are `{ value, title }`. The
 * Picker gets their indexes, because it cannot carry null or undefined as a value.
 */
export function PickerChip({ label, options, value, onChange }) {
  const styles = useStyles();
  const palette = usePalette();
  const { strings } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const selectedIndex = options.findIndex((option) => option.value === value);
  const { title } = options[selectedIndex];
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <Chip
        title={title}
        label={`${label}: ${title}`}
        icon="chevron-down"
        isActive={value !== undefined}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={label}
          onClose={closeSheet}
          actions={<Button variant="primary" title={strings.common.done} onPress={closeSheet} />}
        >
          <View style={styles.frame}>
            <Picker
              aria-label={label}
              prompt={label}
              selectedValue={String(selectedIndex)}
              dropdownIconColor={palette.primaryText}
              style={styles.picker}
              itemStyle={styles.wheelItem}
              onValueChange={(_value, index) => onChange(options[index].value)}
            >
              {options.map((option, index) => (
                <Picker.Item key={index} label={option.title} value={String(index)} />
              ))}
            </Picker>
          </View>
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  frame: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.input,
    backgroundColor: palette.inset,
  },
  picker: {
    minHeight: CONTROL_HEIGHT,
    borderWidth: 0,
    fontFamily: TYPE_SCALE.body.fontFamily,
    fontSize: TYPE_SCALE.cardTitle.fontSize,
    color: palette.primaryText,
    backgroundColor: palette.inset,
  },
  // The iOS wheel has black text unless `itemStyle` sets a colour.
  wheelItem: { color: palette.primaryText, fontSize: TYPE_SCALE.sheetTitle.fontSize },
}));
