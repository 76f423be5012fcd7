/** A position in the 350 x 220 viewBox. The floor is at y = 201. */
export interface Point {
  x: number;
  y: number;
}

/** Absolute bone directions in degrees: 0 is down, 90 is right and 180 is up. */
interface LimbAngles {
  upperAngle: number;
  lowerAngle: number;
}

/**
 * A Point is an inverse kinematics target for the hand or ankle, for a limb that is planted or moves in a line.
 * LimbAngles suit a limb that moves in an arc. A limb uses the same variant in the start and end poses.
 */
export type LimbPose = Point | LimbAngles;

/** A side view, facing right. Rotations are clockwise degrees. A far limb defaults to the near limb. */
export interface Pose {
  /** Position of ExerciseAnimation.pivotJoint. */
  pivot: Point;
  /** 0 is upright, 90 is prone and -90 is supine. */
  torsoRotation: number;
  /** Relative to the torso. */
  headRotation?: number;
  nearArm: LimbPose;
  farArm?: LimbPose;
  nearLeg: LimbPose;
  farLeg?: LimbPose;
  /** 0 is flat on the floor. */
  nearFootRotation?: number;
  /** Applies only when farLeg is set. */
  farFootRotation?: number;
}

/** Equipment that moves with the hands or feet. `anchor` is its fixed end. */
export type Attachment =
  | { type: 'dumbbellPair' | 'towel' }
  | { type: 'dumbbell'; rotation: number }
  | { type: 'cable'; anchor: Point; handleWidth: number }
  | { type: 'band' | 'lever' | 'footPlate'; anchor: Point };

/** Path data of a stationary object. */
export interface Fixture {
  strokePath: string;
  fillPath?: string;
}

export interface ExerciseAnimation {
  /** The joint that the torso rotates around; 'hip' by default. 'knee' and 'ankle' stay collinear with the torso. */
  pivotJoint?: 'hip' | 'shoulder' | 'knee' | 'ankle';
  start: Pose;
  /** The values that differ from `start`. This is also the pose of the static illustration. */
  end: Partial<Pose>;
  fixtures?: Fixture[];
  attachment?: Attachment;
}

/** Shoulder, elbow and hand, or hip, knee and ankle. */
export interface Limb {
  root: Point;
  middle: Point;
  tip: Point;
}

export interface Skeleton {
  hip: Point;
  shoulder: Point;
  head: Point;
  /** Absolute, unlike Pose.headRotation. */
  headRotation: number;
  nearArm: Limb;
  farArm: Limb;
  nearLeg: Limb;
  farLeg: Limb;
  nearFootRotation: number;
  farFootRotation: number;
}
