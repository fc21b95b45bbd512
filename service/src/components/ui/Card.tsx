/** A flat surface with an optional title row. */
import type { LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';
import { mergeClasses } from '@/lib/classNames';

export function Card({ className, ...props }: ComponentProps<'section'>): ReactNode {
  return (
    <section
      className={mergeClasses('min-w-0 overflow-clip rounded-xl border bg-card', className)}
      {...props}
    />
  );
}

interface CardHeaderProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  /** Badges or buttons at the end of the row. */
  children?: ReactNode;
}

export function CardHeader({ title, description, icon: Icon, children }: CardHeaderProps): ReactNode {
  return (
    <div className="flex flex-wrap items-center gap-3 border-b px-4 py-3">
      {Icon && <Icon className="size-5 shrink-0 text-accent" />}
      <div className="min-w-0 flex-1 basis-40">
        <h2 className="font-semibold">{title}</h2>
        {description && <p className="text-sm text-muted-foreground">{description}</p>}
      </div>
      {children}
    </div>
  );
}

export function CardContent({ className, ...props }: ComponentProps<'div'>): ReactNode {
  return <div className={mergeClasses('p-4', className)} {...props} />;
}
