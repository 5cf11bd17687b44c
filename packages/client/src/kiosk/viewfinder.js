/** The four corner brackets of the QR scanner, in a 100 x 100 view box. */
export const VIEWFINDER_PATH =
  'M16 30v-8a6 6 0 0 1 6-6h8M70 16h8a6 6 0 0 1 6 6v8M84 70v8a6 6 0 0 1-6 6h-8M30 84h-8a6 6 0 0 1-6-6v-8';
