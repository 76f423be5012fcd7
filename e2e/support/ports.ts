export const APP_PORT = 8199;
export const MEAL_STUB_PORT = 8198;
export const MEAL_SERVER_PORT = 8197;
