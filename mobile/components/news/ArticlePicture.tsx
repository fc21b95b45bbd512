/** An article's picture, over an icon that stays when there is none or it cannot load. */
import { isHttpsUrl } from '@lajur/core/formats';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { useAdapters } from '@/lib/runtime/context';

export function ArticlePicture({ url, className }: { url: string; className: string }): ReactElement {
  const { RemotePicture } = useAdapters();
  return (
    <View aria-hidden className={clsx('items-center justify-center overflow-hidden bg-raised', className)}>
      <Icon name="newspaper-variant-outline" tone="muted" size={28} />
      {isHttpsUrl(url) && <RemotePicture url={url} />}
    </View>
  );
}
