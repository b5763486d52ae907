/** A phone's gesture handler already keeps the list from scrolling under a held card. */
export function holdStill() {}
