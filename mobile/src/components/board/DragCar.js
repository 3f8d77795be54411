/** Phones move cars by two taps; the web twin adds the mouse and the Escape key. */
export const DragCar = ({ children }) => children;

export function useEscape() {}
