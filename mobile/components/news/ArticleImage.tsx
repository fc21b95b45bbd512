/** An article's image, over an icon that stays when there is none or it cannot load. */
import { isHttpsUrl } from '@lajur/core/formats';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { useAdapters } from '@/lib/runtime/context';

export function ArticleImage({ url, className }: { url: string; className: string }): ReactElement {
  const { RemoteImage } = useAdapters();
  return (
    <View aria-hidden className={clsx('items-center justify-center overflow-hidden bg-raised', className)}>
      <Icon name="newspaper-variant-outline" tone="muted" size={28} />
      {isHttpsUrl(url) && <RemoteImage url={url} />}
    </View>
  );
}
