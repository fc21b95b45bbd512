/** Joins class names; of two conflicting Tailwind classes the later one applies. */
import { clsx } from 'clsx';
import type { ClassValue } from 'clsx';
import { twMerge } from 'tailwind-merge';

export function mergeClasses(...classValues: ClassValue[]): string {
  return twMerge(clsx(classValues));
}
