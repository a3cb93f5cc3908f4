/** Width over height, of both the preview and the image that is sent. */
export const CAPTURE_ASPECT_RATIO = 3 / 4;
