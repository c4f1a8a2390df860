export const JPEG_QUALITY = 0.85;

/** Scales `size` down, never up, until its long edge is at most `maxEdge`. */
export const fitWithinEdge = ({width, height}, maxEdge) => {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
};
