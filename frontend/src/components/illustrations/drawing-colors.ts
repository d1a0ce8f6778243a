/** The palette of a drawing. Drawings use a 220 × 210 view box with the ground at y = 188. */
export type DrawingColors = {
  paper: string;
  accent: string;
  line: string;
  yellow: string;
  green: string;
  purple: string;
};
