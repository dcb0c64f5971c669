/** Bits per second. Five minutes of 720p video take about 100 MB, and twenty of audio about 15 MB. */
export const BITRATES = { video: 2_500_000, audio: 96_000 };

/** High, because the media service encodes the photo again when it resizes it. */
export const JPEG_QUALITY = 0.9;
