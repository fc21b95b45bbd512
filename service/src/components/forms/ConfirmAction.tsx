'use client';
/** A button that asks in a dialog before it runs a server action. A refusal is shown in the dialog. */
import { AlertDialog } from 'radix-ui';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useMessages } from '@/components/layout/LanguageProvider';
import { Button } from '@/components/ui/Button';
import type { ButtonProps } from '@/components/ui/Button';
import type { FormAction } from '@/lib/actions/actionResult';
import { commonMessages } from '@/lib/i18n/commonMessages';
import { ActionForm } from './ActionForm';
import { HiddenFields } from './HiddenFields';
import { SubmitButton } from './SubmitButton';
import { useIsHydrated } from './useIsHydrated';

interface ConfirmActionProps {
  action: FormAction;
  values: Record<string, string>;
  title: string;
  description: string;
  variant?: ButtonProps['variant'];
  /** The content of both the opening and the confirming button. */
  children: ReactNode;
}

export function ConfirmAction({
  action,
  values,
  title,
  description,
  variant = 'destructive',
  children,
}: ConfirmActionProps): ReactNode {
  const messages = useMessages(commonMessages);
  const isHydrated = useIsHydrated();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <AlertDialog.Root open={isOpen} onOpenChange={setIsOpen}>
      <AlertDialog.Trigger asChild>
        <Button variant={variant} disabled={!isHydrated}>
          {children}
        </Button>
      </AlertDialog.Trigger>
      <AlertDialog.Portal>
        <AlertDialog.Overlay className="fixed inset-0 z-40 bg-scrim" />
        <AlertDialog.Content className="fixed inset-4 z-40 m-auto h-fit max-h-[90dvh] max-w-md overflow-y-auto rounded-xl border bg-card p-5 shadow-xl">
          <AlertDialog.Title className="text-lg font-bold">{title}</AlertDialog.Title>
          <AlertDialog.Description className="mt-1 mb-4 text-sm text-muted-foreground">
            {description}
          </AlertDialog.Description>
          <ActionForm action={action} onSuccess={() => setIsOpen(false)}>
            <HiddenFields values={values} />
            <div className="flex flex-wrap justify-end gap-2">
              <AlertDialog.Cancel asChild>
                <Button variant="outline">{messages.cancel}</Button>
              </AlertDialog.Cancel>
              <SubmitButton variant={variant === 'destructive' ? variant : 'primary'}>
                {children}
              </SubmitButton>
            </div>
          </ActionForm>
        </AlertDialog.Content>
      </AlertDialog.Portal>
    </AlertDialog.Root>
  );
}
