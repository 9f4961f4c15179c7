import { StyleSheet, Text, TextInput, View } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';

import { RADII, SPACING } from '../../../constants/layout';
import { DARK_PALETTE, TEST_COLORS } from '../../../constants/palette';
import { FONTS, TABULAR_DIGITS, TYPE_SCALE } from '../../../constants/typeScale';
import { selectDisplay } from '../../../domain/trialLoop/display';
import { useLocale } from '../../../hooks/useLocale';

const BOX_WIDTH = 288;
const BOX_HEIGHT = 132;

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

/** Always mounted, and revealed through its opacity while `selectDisplay` returns its `name`. */
function Layer({ run, name, children }) {
  const visibility = useAnimatedStyle(() => ({
    opacity: selectDisplay(run.get()).layer === name ? 1 : 0,
  }));
  return (
    <Animated.View testID={name} style={[styles.layer, visibility]}>
      {children}
    </Animated.View>
  );
}

/** A TextInput, because its text is a native prop that the UI runtime can set without React. */
function NumberLayer({ run, name, color, children }) {
  const animatedProps = useAnimatedProps(() => {
    const { layer, value } = selectDisplay(run.get());
    // No text changes in the onset frame, whose layout would otherwise use up its time: the
    // hidden stimulus already reads 0, and any other hidden layer keeps its text.
    if (layer !== name && name !== 'stimulus') return {};
    const text = String(layer === name ? value : 0);
    return { text, defaultValue: text };
  });
  return (
    <Layer run={run} name={name}>
      <AnimatedTextInput
        testID={`${name}-number`}
        editable={false}
        tabIndex={-1}
        allowFontScaling={false}
        animatedProps={animatedProps}
        style={[styles.number, { color }]}
      />
      {children}
    </Layer>
  );
}

function MessageLayer({ run, name, text }) {
  return (
    <Layer run={run} name={name}>
      <Text
        allowFontScaling={false}
        style={[styles.message, { color: DARK_PALETTE.tones[name].text }]}
      >
        {text}
      </Text>
    </Layer>
  );
}

/** Everything that changes in the box during a run follows the shared value `run`. */
export function FixationBox({ run }) {
  const { test } = useLocale().strings;
  return (
    // On Android a touch that reaches a TextInput cancels every gesture handler.
    <View testID="fixation-box" pointerEvents="none" aria-hidden style={styles.box}>
      <NumberLayer run={run} name="countdown" color={TEST_COLORS.control}>
        <Text allowFontScaling={false} style={styles.countdownCaption}>
          {test.getReady}
        </Text>
      </NumberLayer>
      <NumberLayer run={run} name="stimulus" color={TEST_COLORS.stimulus} />
      <NumberLayer run={run} name="feedback" color={TEST_COLORS.feedback} />
      <MessageLayer run={run} name="falseStart" text={test.tooEarly} />
      <MessageLayer run={run} name="timeout" text={test.noResponse} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    top: '50%',
    marginTop: -BOX_HEIGHT / 2,
    alignSelf: 'center',
    width: BOX_WIDTH,
    height: BOX_HEIGHT,
    borderRadius: RADII.sheet,
    borderWidth: 2,
    borderColor: TEST_COLORS.box,
  },
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  number: {
    ...TABULAR_DIGITS,
    width: BOX_WIDTH - SPACING.lg,
    height: BOX_HEIGHT - SPACING.lg,
    padding: 0,
    fontFamily: FONTS.bold,
    fontSize: 76,
    textAlign: 'center',
  },
  message: { fontFamily: FONTS.bold, fontSize: 34 },
  countdownCaption: {
    ...TYPE_SCALE.cardTitle,
    position: 'absolute',
    top: BOX_HEIGHT + SPACING.lg,
    color: TEST_COLORS.control,
  },
});
