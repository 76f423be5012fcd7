import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants/theme';

interface PhotoFrameProps {
  photoUri?: string;
  children?: ReactNode;
}

/** Takes the height that the rest of the screen leaves. */
export function PhotoFrame({ photoUri, children }: PhotoFrameProps): ReactElement {
  return (
    <View style={styles.frame}>
      {photoUri !== undefined && (
        <Image accessibilityLabel="Your meal" source={photoUri} cachePolicy="none" style={StyleSheet.absoluteFill} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 130,
    maxHeight: 520,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: colors.borderHighlight,
    backgroundColor: colors.sheet,
    overflow: 'hidden',
  },
});
