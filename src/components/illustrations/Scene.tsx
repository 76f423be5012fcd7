import type { ReactElement } from 'react';
import { Svg } from 'react-native-svg';

import { ACTIVE_LOSS_SURFACE_COLOR, ActiveLossScene } from '@/components/illustrations/scenes/ActiveLossScene';
import { ADAPTATION_SURFACE_COLOR, AdaptationScene } from '@/components/illustrations/scenes/AdaptationScene';
import { CARE_SURFACE_COLOR, CareScene } from '@/components/illustrations/scenes/CareScene';
import { CLOUDS_SURFACE_COLOR, CloudsScene } from '@/components/illustrations/scenes/CloudsScene';
import { DONE_SURFACE_COLOR, DoneScene } from '@/components/illustrations/scenes/DoneScene';
import { EMPTY_PLATE_SURFACE_COLOR, EmptyPlateScene } from '@/components/illustrations/scenes/EmptyPlateScene';
import { MAINTENANCE_SURFACE_COLOR, MaintenanceScene } from '@/components/illustrations/scenes/MaintenanceScene';
import { MEAL_SURFACE_COLOR, MealScene } from '@/components/illustrations/scenes/MealScene';
import { SCENE_HEIGHT, SCENE_WIDTH } from '@/components/illustrations/scenes/parts/dimensions';
import { PLATEAU_REVIEW_SURFACE_COLOR, PlateauReviewScene } from '@/components/illustrations/scenes/PlateauReviewScene';
import { PREMIUM_SURFACE_COLOR, PremiumScene } from '@/components/illustrations/scenes/PremiumScene';
import { PRIVACY_SURFACE_COLOR, PrivacyScene } from '@/components/illustrations/scenes/PrivacyScene';
import { REMINDERS_SURFACE_COLOR, RemindersScene } from '@/components/illustrations/scenes/RemindersScene';
import { RESTART_SURFACE_COLOR, RestartScene } from '@/components/illustrations/scenes/RestartScene';
import { TREND_SURFACE_COLOR, TrendScene } from '@/components/illustrations/scenes/TrendScene';
import { WALK_SURFACE_COLOR, WalkScene } from '@/components/illustrations/scenes/WalkScene';
import { WEIGH_SURFACE_COLOR, WeighScene } from '@/components/illustrations/scenes/WeighScene';
import { WINDDOWN_SURFACE_COLOR, WinddownScene } from '@/components/illustrations/scenes/WinddownScene';
import { WORKOUT_SURFACE_COLOR, WorkoutScene } from '@/components/illustrations/scenes/WorkoutScene';

const SCENES = {
  walk: { Artwork: WalkScene, surfaceColor: WALK_SURFACE_COLOR },
  meal: { Artwork: MealScene, surfaceColor: MEAL_SURFACE_COLOR },
  workout: { Artwork: WorkoutScene, surfaceColor: WORKOUT_SURFACE_COLOR },
  winddown: { Artwork: WinddownScene, surfaceColor: WINDDOWN_SURFACE_COLOR },
  weigh: { Artwork: WeighScene, surfaceColor: WEIGH_SURFACE_COLOR },
  restart: { Artwork: RestartScene, surfaceColor: RESTART_SURFACE_COLOR },
  done: { Artwork: DoneScene, surfaceColor: DONE_SURFACE_COLOR },
  adaptation: { Artwork: AdaptationScene, surfaceColor: ADAPTATION_SURFACE_COLOR },
  activeLoss: { Artwork: ActiveLossScene, surfaceColor: ACTIVE_LOSS_SURFACE_COLOR },
  plateauReview: { Artwork: PlateauReviewScene, surfaceColor: PLATEAU_REVIEW_SURFACE_COLOR },
  maintenance: { Artwork: MaintenanceScene, surfaceColor: MAINTENANCE_SURFACE_COLOR },
  reminders: { Artwork: RemindersScene, surfaceColor: REMINDERS_SURFACE_COLOR },
  premium: { Artwork: PremiumScene, surfaceColor: PREMIUM_SURFACE_COLOR },
  care: { Artwork: CareScene, surfaceColor: CARE_SURFACE_COLOR },
  trend: { Artwork: TrendScene, surfaceColor: TREND_SURFACE_COLOR },
  emptyPlate: { Artwork: EmptyPlateScene, surfaceColor: EMPTY_PLATE_SURFACE_COLOR },
  clouds: { Artwork: CloudsScene, surfaceColor: CLOUDS_SURFACE_COLOR },
  privacy: { Artwork: PrivacyScene, surfaceColor: PRIVACY_SURFACE_COLOR },
};

export type SceneName = keyof typeof SCENES;

interface SceneProps {
  name: SceneName;
}

/** Returns the colour of the scene's lowest layer, for use as the background of the card below it. */
export function getSceneSurfaceColor(name: SceneName): string {
  return SCENES[name].surfaceColor;
}

/**
 * Renders a decorative scene that fills its parent and is anchored to the bottom edge.
 * Scenes reserve x < 190, y < 62 for the card's label and keep their subject below y = 22 to allow cropping.
 */
export function Scene({ name }: SceneProps): ReactElement {
  const { Artwork } = SCENES[name];

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
      preserveAspectRatio="xMidYMax slice"
      aria-hidden
    >
      <Artwork />
    </Svg>
  );
}
