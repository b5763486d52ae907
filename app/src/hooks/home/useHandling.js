import { useState } from "react";
import { holdStill } from "@/services/home/holdStill";

/** A browser ends a swipe or a drag with a click, a moment after the gesture is over. */
const CLICK_DELAY = 100;

function createHandling() {
  let endsAt = 0;
  const isOn = () => Date.now() < endsAt;

  return {
    isOn,
    begin: () => void (endsAt = Infinity),
    end: () => void (endsAt = Date.now() + CLICK_DELAY),
    /** For the view that holds the cards. */
    ref: (view) => void (view && holdStill(view, isOn)),
  };
}

/** Whether a card is being swiped or dragged, when it must not also count as pressed. */
export const useHandling = () => useState(createHandling)[0];
