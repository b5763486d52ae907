import { createContext, useContext } from "react";
import { useWindowDimensions } from "react-native";
import { size } from "@/theme/tokens";

const IsWideContext = createContext(false);

/** A context, so that resizing redraws screens only when the window crosses the line. */
export const WindowSizeProvider = ({ children }) => (
  <IsWideContext value={useWindowDimensions().width >= size.wideWindow}>
    {children}
  </IsWideContext>
);

export const useIsWide = () => useContext(IsWideContext);
