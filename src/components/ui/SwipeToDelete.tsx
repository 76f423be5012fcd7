import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { applyOpacity, colors } from '@/constants/theme';

import { AppText } from './AppText';
import { TrashIcon } from './icons';
import { Touchable } from './Touchable';

const ACTION_WIDTH = 88;

interface DeleteActionProps {
  translation: SharedValue<number>;
  onDelete: () => void;
}

/** Slides in with the row, because the row is translucent and would show an action beneath it. */
function DeleteAction({ translation, onDelete }: DeleteActionProps): ReactElement {
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translation.get() + ACTION_WIDTH }] }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, slideStyle]}>
      <Touchable aria-label="Delete" onPress={onDelete} style={styles.button}>
        <TrashIcon size={18} color={colors.danger} />
        <AppText variant="chip" color={colors.danger} maxFontSizeMultiplier={1.4}>
          Delete
        </AppText>
      </Touchable>
    </Animated.View>
  );
}

interface SwipeToDeleteProps {
  onDelete: () => void;
  /** Renders the row, which ignores presses while isRevealed is true. */
  children: (isRevealed: boolean) => ReactNode;
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      renderRightActions={(_progress, translation) => (
        <View style={styles.action}>
          {isRevealed && <DeleteAction translation={translation} onDelete={onDelete} />}
        </View>
      )}
    >
      {children(isRevealed)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { width: ACTION_WIDTH },

  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: applyOpacity(colors.danger),
  },
});
