/** A browser mixes whatever plays and records, and has no mode to set. */
export async function setAudioMode() {}
