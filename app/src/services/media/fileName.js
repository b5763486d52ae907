/** A name for a saved copy, such as "image-3f9a1c2e.jpeg". */
export const fileNameOf = ({ id, type, mime }) =>
  `${type}-${id.slice(-8)}.${mime.split("/")[1]}`;
