import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/**
 * Covers its parent briefly after it mounts, so that the second tap of a double
 * tap cannot press a control that the first tap put under the finger.
 */
export function DoubleTapGuard(): ReactElement | null {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return isBlocking ? (
    <View
      testID="double-tap-guard"
      collapsable={false}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}
