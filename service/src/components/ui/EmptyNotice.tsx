/** Says why there is nothing to show, and what to do next. */
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

interface EmptyNoticeProps {
  icon: LucideIcon;
  title: string;
  /** `h1` when the notice is the whole page. */
  titleTag?: 'h1' | 'p';
  description?: string;
  children?: ReactNode;
}

export function EmptyNotice({
  icon: Icon,
  title,
  titleTag: Title = 'p',
  description,
  children,
}: EmptyNoticeProps): ReactNode {
  return (
    <div className="px-4 py-12 text-center">
      <Icon className="mx-auto mb-3 size-12 rounded-xl bg-muted p-3 text-accent" />
      <Title className="font-semibold">{title}</Title>
      {description && <p className="mx-auto mt-1 max-w-md text-sm text-muted-foreground">{description}</p>}
      {children && <div className="mt-4">{children}</div>}
    </div>
  );
}
