/** The status colours that badges and alerts share. */
export const TONE_CLASSES = {
  neutral: 'bg-muted text-muted-foreground',
  success: 'bg-success/10 text-success',
  warning: 'bg-warning/10 text-warning',
  danger: 'bg-danger/10 text-danger',
  info: 'bg-info/10 text-info',
};

export type Tone = keyof typeof TONE_CLASSES;
