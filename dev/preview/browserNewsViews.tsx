/** Stands in for the web view, and serves the samples' articles and images from this origin. */
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { DeviceRemoteImage } from '@/lib/adapters/DeviceRemoteImage';
import type { ArticleViewProps, RemoteImageProps } from '@/lib/news/newsAdapters';
import { toPreviewUrl } from '../samples/sampleUrls';

const FRAME_STYLE = { flex: 1, border: 0, background: '#fff' };

export function FrameArticleView({ url, onProgress, onError }: ArticleViewProps): ReactElement {
  const previewUrl = toPreviewUrl(url);

  // A frame fires `load` for an error page too, so a separate request detects a network failure.
  useEffect(() => {
    fetch(previewUrl, { method: 'HEAD', mode: 'no-cors' }).catch(onError);
  }, [previewUrl, onError]);

  // The sandbox forbids scripts, new windows and other apps, as the device's view does.
  return (
    <iframe
      title={url}
      src={previewUrl}
      sandbox="allow-same-origin"
      style={FRAME_STYLE}
      onLoad={() => onProgress(1)}
    />
  );
}

export function PreviewRemoteImage({ url }: RemoteImageProps): ReactElement {
  return <DeviceRemoteImage url={toPreviewUrl(url)} />;
}
