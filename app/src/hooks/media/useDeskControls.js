/** A phone has no wheel and no arrow keys. */
export const useKeys = () => {};
export const useWheelZoom = () => {};
