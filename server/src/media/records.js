/** How a row of `media` shows to clients, and the files that it may have. */

export const FILE_KINDS = ["file", "thumbnail", "original"];

export const keyOf = (mediaId, kind) => `${mediaId}.${kind}`;

export const toRecord = (row) => ({
  id: row.id,
  type: row.type,
  state: row.state,
  url: `/media/${row.id}/file`,
  mime: row.mime,
  sizeBytes: row.sizeBytes,
  durationMs: row.durationMs,
  width: row.width,
  height: row.height,
  thumbnailUrl: row.placeholder && `/media/${row.id}/thumbnail`,
  placeholder: row.placeholder,
  waveform: row.waveform,
});
