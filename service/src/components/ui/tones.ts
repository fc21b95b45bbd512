/** The status colours that badges and alerts share. */
export const TONE_CLASSES = {
  neutral: 'bg-muted text-muted-foreground',
  good: 'bg-good/10 text-good',
  caution: 'bg-caution/10 text-caution',
  bad: 'bg-bad/10 text-bad',
  info: 'bg-info/10 text-info',
};

export type Tone = keyof typeof TONE_CLASSES;
