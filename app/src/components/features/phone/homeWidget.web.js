/** A browser has no home screen to draw on. */
