export const SCENE_WIDTH = 350;
export const SCENE_HEIGHT = 130;

/** Layers behind the ground end above SCENE_HEIGHT, so antialiasing cannot blend them into the bottom edge. */
export const LAYER_BOTTOM_Y = 125;
