import { View } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { RADII, SPACING } from '../constants/layout';
import { createStyleHook } from '../hooks/usePalette';

const ROLES = {
  tab: { groupRole: 'tablist', stateProp: 'aria-selected' },
  radio: { groupRole: 'radiogroup', stateProp: 'aria-checked' },
};

/**
 * `titles` maps each value to its text. `role` is `tab` to switch views and `radio` for a setting.
 * `markers` maps a value to the accessible name of a dot beside its text.
 */
export function SegmentedControl({ role = 'tab', label, titles, markers = {}, value, onChange }) {
  const styles = useStyles();
  const { groupRole, stateProp } = ROLES[role];
  return (
    <View role={groupRole} aria-label={label} style={styles.track}>
      {Object.entries(titles).map(([optionValue, title]) => {
        const isSelected = optionValue === value;
        const marker = markers[optionValue];
        return (
          <Touchable
            key={optionValue}
            role={role}
            label={marker ? `${title}, ${marker}` : title}
            style={styles.segment}
            onPress={() => onChange(optionValue)}
            {...{ [stateProp]: isSelected }}
          >
            <View style={[styles.face, isSelected && styles.selectedFace]}>
              <AppText
                variant="captionStrong"
                color={isSelected ? 'primaryText' : 'secondaryText'}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.title}
              >
                {title}
              </AppText>
              {marker && <View style={styles.marker} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.inset,
  },
  segment: { flex: 1, padding: 3 },
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.button - 4,
  },
  selectedFace: { backgroundColor: palette.raised, boxShadow: `0 1px 2px ${palette.shadow}` },
  title: { flexShrink: 1, fontSize: 14 },
  marker: { width: 6, height: 6, borderRadius: RADII.pill, backgroundColor: palette.accentFill },
}));
