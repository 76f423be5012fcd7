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
        <>
          <Image
            accessibilityLabel=""
            source={photoUri}
            cachePolicy="none"
            blurRadius={30}
            style={[StyleSheet.absoluteFill, styles.backdrop]}
          />
          {/* Uncropped, so that the user sees everything that is sent. */}
          <Image
            accessibilityLabel="Your meal"
            source={photoUri}
            cachePolicy="none"
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        </>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { opacity: 0.45 },
  frame: {
    flexGrow: 1,
    minHeight: 130,
    maxHeight: 470,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: colors.borderHighlight,
    backgroundColor: colors.sheet,
    overflow: 'hidden',
  },
});
