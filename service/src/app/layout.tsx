/** The document around every back-office page. */
import '@fontsource-variable/plus-jakarta-sans/wght.css';
import './globals.css';
import type { Metadata } from 'next';
import type { ReactNode } from 'react';
import { LanguageProvider } from '@/components/layout/LanguageProvider';
import { ToastProvider } from '@/components/ui/Toast';
import { getLanguage } from '@/lib/i18n/server';

export const metadata: Metadata = {
  title: { default: 'Lajur', template: '%s · Lajur' },
  robots: { index: false },
};

export default async function DocumentLayout({ children }: { children: ReactNode }): Promise<ReactNode> {
  const language = await getLanguage();
  return (
    <html lang={language}>
      <body>
        <LanguageProvider language={language}>
          <ToastProvider>{children}</ToastProvider>
        </LanguageProvider>
      </body>
    </html>
  );
}
