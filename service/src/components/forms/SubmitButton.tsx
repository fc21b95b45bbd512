'use client';
/** Submits the surrounding `ActionForm`. It is disabled until hydration, and while the action runs. */
import { LoaderCircle } from 'lucide-react';
import { use } from 'react';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import type { ButtonProps } from '@/components/ui/Button';
import { SubmissionContext } from './submissionContext';
import { useIsHydrated } from './useIsHydrated';

export function SubmitButton({ disabled, children, ...props }: ButtonProps): ReactNode {
  const { isPending } = use(SubmissionContext);
  const isHydrated = useIsHydrated();
  return (
    <Button type="submit" disabled={disabled || isPending || !isHydrated} {...props}>
      {isPending && <LoaderCircle className="animate-spin [&+svg]:hidden" />}
      {children}
    </Button>
  );
}
