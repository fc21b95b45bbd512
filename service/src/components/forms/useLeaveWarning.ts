/** Asks before a link, a reload or closing the tab discards what was typed. */
import { useEffect } from 'react';
import { useMessages } from '@/components/layout/LanguageProvider';
import { commonMessages } from '@/lib/i18n/commonMessages';

export function useLeaveWarning(hasUnsavedChanges: boolean): void {
  const { leaveQuestion } = useMessages(commonMessages);
  useEffect(() => {
    if (!hasUnsavedChanges) return undefined;

    function confirmLinkClick(event: MouseEvent): void {
      const link = event.target instanceof Element && event.target.closest('a[href^="/"]:not([target])');
      // `next/link` does not navigate after `preventDefault`.
      if (link && !window.confirm(leaveQuestion)) event.preventDefault();
    }

    const controller = new AbortController();
    const { signal } = controller;
    document.addEventListener('click', confirmLinkClick, { capture: true, signal });
    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    return () => controller.abort();
  }, [hasUnsavedChanges, leaveQuestion]);
}
