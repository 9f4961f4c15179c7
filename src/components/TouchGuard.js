import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const GUARD_DURATION_MS = 700;

/** Absorbs touches just after it mounts, so that a test's last tap presses nothing under it. */
export function TouchGuard() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isActive) return null;
  // Without `collapsable={false}` React Native drops a view that draws nothing.
  return <View testID="touch-guard" collapsable={false} style={StyleSheet.absoluteFill} />;
}
