/** Every query's key, in one place, so that no two collide. */
export const queryKeys = {};
