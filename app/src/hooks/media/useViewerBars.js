import { useEventListener } from "expo";
import { useEffect, useRef, useState } from "react";
import { SECOND } from "#protocol/limits";

const LINGER = 3 * SECOND;

/** The viewer's bars leave a playing video that nobody handles, and return when it stops. */
export function useViewerBars(player) {
  const [areShown, setAreShown] = useState(true);
  const timer = useRef(null);

  const hide = () => setAreShown(false);
  const show = () => {
    setAreShown(true);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => player.playing && hide(), LINGER);
  };

  useEventListener(player, "playingChange", show);
  useEffect(() => () => clearTimeout(timer.current), [player]);

  return { areShown, show, toggle: areShown ? hide : show };
}
