import { useEffect, useState } from "react";
import { Dimensions } from "react-native";

/** React Native tells a view nothing when it scrolls out of sight, so it is asked. */
const CHECK_INTERVAL = 500;

export function useIsInView(ref) {
  const [isInView, setIsInView] = useState(true);

  useEffect(() => {
    const check = () =>
      ref.current?.measureInWindow((x, y, width, height) =>
        setIsInView(y + height > 0 && y < Dimensions.get("window").height),
      );
    const timer = setInterval(check, CHECK_INTERVAL);
    return () => clearInterval(timer);
  }, [ref]);

  return isInView;
}
