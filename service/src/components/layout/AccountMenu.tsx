'use client';
/** The signed-in user's menu. */
import { KeyRound, LogOut, UserRound } from 'lucide-react';
import Link from 'next/link';
import { DropdownMenu } from 'radix-ui';
import { useTransition } from 'react';
import type { ReactNode } from 'react';
import { signOutStaff } from '@/components/account/actions';
import { useIsHydrated } from '@/components/forms/useIsHydrated';
import { Button } from '@/components/ui/Button';
import { useMessages } from './LanguageProvider';
import { layoutMessages } from './messages';

const ITEM_CLASSES =
  'flex min-h-11 cursor-pointer items-center gap-2 rounded-lg px-3 text-sm font-medium outline-hidden data-highlighted:bg-muted [&_svg]:size-4 [&_svg]:shrink-0';

export function AccountMenu({ name, email }: { name: string; email: string }): ReactNode {
  const messages = useMessages(layoutMessages);
  const isHydrated = useIsHydrated();
  const [isSigningOut, startSignOut] = useTransition();
  return (
    <DropdownMenu.Root modal={false}>
      <DropdownMenu.Trigger asChild>
        <Button
          variant="outline"
          size="icon"
          aria-label={messages.accountMenu}
          disabled={!isHydrated || isSigningOut}
          className="rounded-full"
        >
          <UserRound />
        </Button>
      </DropdownMenu.Trigger>
      <DropdownMenu.Content
        align="end"
        sideOffset={8}
        collisionPadding={16}
        className="z-30 w-64 max-w-[90vw] rounded-xl border bg-card p-1 shadow-lg"
      >
        <DropdownMenu.Label className="px-3 py-2 text-sm">
          <span className="block font-semibold">{name}</span>
          <span className="text-muted-foreground">{email}</span>
        </DropdownMenu.Label>
        <DropdownMenu.Separator className="-mx-1 my-1 border-t" />
        <DropdownMenu.Item asChild className={ITEM_CLASSES}>
          <Link href="/account">
            <KeyRound />
            {messages.changePassword}
          </Link>
        </DropdownMenu.Item>
        <DropdownMenu.Item className={ITEM_CLASSES} onSelect={() => startSignOut(signOutStaff)}>
          <LogOut />
          {messages.signOut}
        </DropdownMenu.Item>
      </DropdownMenu.Content>
    </DropdownMenu.Root>
  );
}
