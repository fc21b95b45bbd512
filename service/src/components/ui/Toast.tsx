'use client';
/** A short confirmation that outlives the page that caused it. */
import { CircleCheck } from 'lucide-react';
import { Toast } from 'radix-ui';
import { createContext, use, useCallback, useState } from 'react';
import type { ReactNode } from 'react';
import { useMessages } from '@/components/layout/LanguageProvider';
import { commonMessages } from '@/lib/i18n/commonMessages';

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const messages = useMessages(commonMessages);
  const [toast, setToast] = useState<{ key: number; message: string } | null>(null);
  const showToast = useCallback((message: string) => setToast({ key: Date.now(), message }), []);

  return (
    <Toast.Provider label={messages.notification}>
      <ToastContext value={showToast}>{children}</ToastContext>
      {toast && (
        <Toast.Root
          key={toast.key}
          className="flex items-center gap-2 rounded-xl bg-foreground px-4 py-3 text-sm font-semibold text-background shadow-lg"
        >
          <CircleCheck className="size-4 shrink-0" />
          <Toast.Title>{toast.message}</Toast.Title>
        </Toast.Root>
      )}
      <Toast.Viewport
        label={messages.notification}
        className="pointer-events-none fixed inset-x-4 bottom-6 z-50 mx-auto w-fit"
      />
    </Toast.Provider>
  );
}

export function useShowToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastProvider ancestor');
  return showToast;
}
