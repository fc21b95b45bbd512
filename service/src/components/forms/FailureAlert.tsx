/** Explains why an action was refused. */
import Link from 'next/link';
import type { ReactNode } from 'react';
import { Alert } from '@/components/ui/Alert';
import { Button } from '@/components/ui/Button';
import type { ActionFailure } from '@/lib/actions/actionResult';

export function FailureAlert({ failure }: { failure: ActionFailure }): ReactNode {
  const { message, details = [], override } = failure;
  return (
    <div data-failure tabIndex={-1} className="rounded-xl outline-none">
      <Alert tone="danger" title={message}>
        {details.length > 0 && (
          <ul className="list-disc space-y-1 pl-4">
            {details.map(({ label, href }, index) => (
              <li key={index}>
                {href ? (
                  <Link href={href} target="_blank" prefetch={false} className="underline">
                    {label}
                  </Link>
                ) : (
                  label
                )}
              </li>
            ))}
          </ul>
        )}
        {override && (
          <Button type="submit" variant="outline" name={override.name} value={override.value}>
            {override.label}
          </Button>
        )}
      </Alert>
    </div>
  );
}
