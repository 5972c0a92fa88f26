import { useEffect, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

const DOUBLE_TAP_MS = 300;

/** Swallows taps for a moment after `scene` changes, so the second of a double tap misses what has taken its place. */
export function TapShield({ scene }: { scene: object | string }) {
  const [settledScene, setSettledScene] = useState(scene);

  useEffect(() => {
    const timer = setTimeout(() => setSettledScene(scene), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [scene]);

  return scene === settledScene ? null : <Pressable accessible={false} style={styles.shield} />;
}

const styles = StyleSheet.create({
  // On Android, Gesture Handler reaches through a view that has no background.
  shield: { position: 'absolute', inset: 0, backgroundColor: 'transparent' },
});
