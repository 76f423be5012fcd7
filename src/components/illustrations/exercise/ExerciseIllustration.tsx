import { type ReactElement, useEffect } from 'react';
import Animated, {
  cancelAnimation,
  type DerivedValue,
  Easing,
  useAnimatedProps,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { buildLayerPaths, type Layer, type LayerPaths, LAYERS } from '@/components/illustrations/exercise/layers';
import { EXERCISE_ANIMATIONS } from '@/components/illustrations/exercise/poses';
import type { ExerciseAnimation } from '@/components/illustrations/exercise/types';

const START_PROGRESS = 0;
const END_PROGRESS = 1;
const HALF_CYCLE_DURATION_MS = 1900;
const BACKGROUND_CIRCLE_RADII = [135, 99, 73];
const FIXTURE_COLOR = '#5B77B8';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface ExerciseIllustrationProps {
  exerciseId: string;
  isAnimated: boolean;
}

/** Fills its parent. Renders the end pose when isAnimated is false or motion is reduced, and null for an unknown id. */
export function ExerciseIllustration({ exerciseId, isAnimated }: ExerciseIllustrationProps): ReactElement | null {
  const isMotionReduced = useReducedMotion();
  const animation = EXERCISE_ANIMATIONS[exerciseId];
  if (!animation) return null;

  return (
    <Svg width="100%" height="100%" viewBox="0 0 350 220" preserveAspectRatio="xMidYMid slice" aria-hidden>
      {BACKGROUND_CIRCLE_RADII.map((radius) => (
        <Circle key={radius} cx={175} cy={116} r={radius} fill="#7DB8FF" fillOpacity={0.07} />
      ))}
      <Ellipse cx={175} cy={201} rx={115} ry={5} fill="#000000" fillOpacity={0.25} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {animation.fixtures?.map(({ strokePath, fillPath }) => (
          <G key={strokePath}>
            {fillPath !== undefined && <Path d={fillPath} fill={FIXTURE_COLOR} fillOpacity={0.25} />}
            <Path d={strokePath} stroke={FIXTURE_COLOR} strokeWidth={5} />
          </G>
        ))}
        {isAnimated && !isMotionReduced ? (
          <AnimatedLayers key={exerciseId} animation={animation} />
        ) : (
          <StaticLayers animation={animation} />
        )}
      </G>
    </Svg>
  );
}

interface LayersProps {
  animation: ExerciseAnimation;
}

function StaticLayers({ animation }: LayersProps): ReactElement[] {
  const paths = buildLayerPaths(animation, END_PROGRESS);

  return LAYERS.filter(({ name }) => name in paths).map(({ name, paint }) => (
    <Path key={name} d={paths[name]} {...paint} />
  ));
}

function AnimatedLayers({ animation }: LayersProps): ReactElement[] {
  const initialPaths = buildLayerPaths(animation, END_PROGRESS);
  const progress = useSharedValue(END_PROGRESS);
  const paths = useDerivedValue(() => buildLayerPaths(animation, progress.get()));

  useEffect(() => {
    const timing = { duration: HALF_CYCLE_DURATION_MS, easing: Easing.inOut(Easing.cubic) };
    progress.set(withRepeat(withTiming(START_PROGRESS, timing), -1, true));
    return () => cancelAnimation(progress);
  }, [progress]);

  return LAYERS.filter(({ name }) => name in initialPaths).map((layer) => (
    <AnimatedLayer key={layer.name} layer={layer} paths={paths} />
  ));
}

interface AnimatedLayerProps {
  layer: Layer;
  paths: DerivedValue<LayerPaths>;
}

function AnimatedLayer({ layer: { name, paint }, paths }: AnimatedLayerProps): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ d: paths.get()[name] }));

  return <AnimatedPath animatedProps={animatedProps} {...paint} />;
}
