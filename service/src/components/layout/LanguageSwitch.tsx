'use client';
/** Switches to the other language without reloading, so an open form keeps its values. */
import type { Language } from '@lajur/core/formats';
import { Languages } from 'lucide-react';
import { useRouter } from 'next/navigation';
import type { ReactNode } from 'react';
import { useIsHydrated } from '@/components/forms/useIsHydrated';
import { Button } from '@/components/ui/Button';
import { BASE_PATH } from '@/lib/basePath';
import { LANGUAGE_COOKIE } from '@/lib/i18n/language';
import { useLanguage } from './LanguageProvider';

const LANGUAGE_NAMES = { id: 'Bahasa Indonesia', en: 'English' };
const COOKIE_MAX_AGE_SECONDS = 365 * 24 * 60 * 60;

export function LanguageSwitch(): ReactNode {
  const router = useRouter();
  const isHydrated = useIsHydrated();
  const otherLanguage: Language = useLanguage() === 'id' ? 'en' : 'id';
  const code = otherLanguage.toUpperCase();

  function switchLanguage(): void {
    document.cookie = `${LANGUAGE_COOKIE}=${otherLanguage}; path=${BASE_PATH}; max-age=${COOKIE_MAX_AGE_SECONDS}; samesite=lax`;
    router.refresh();
  }

  return (
    <Button
      variant="ghost"
      lang={otherLanguage}
      aria-label={`${LANGUAGE_NAMES[otherLanguage]} (${code})`}
      disabled={!isHydrated}
      onClick={switchLanguage}
      className="px-3"
    >
      <Languages />
      {code}
    </Button>
  );
}
