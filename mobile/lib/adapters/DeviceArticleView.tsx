/** The article view on react-native-webview. It loads only https, and a page cannot launch another app. */
import { isHttpsUrl } from '@lajur/core/formats';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { WebViewProps } from 'react-native-webview';
import type { ArticleViewProps } from '@/lib/news/newsAdapters';

/** The library opens a URL outside this list in another app, without calling `shouldStartLoad`. */
const ANY_ORIGIN = ['*'];
const NO_DATA_DETECTORS: WebViewProps['dataDetectorTypes'] = ['none'];

interface NavigationRequest {
  url: string;
  /** Only iOS reports this. */
  isTopFrame?: boolean;
}

export function DeviceArticleView({ url, onProgress, onError }: ArticleViewProps): ReactElement {
  const [sourceUrl, setSourceUrl] = useState(url);
  const hasLoaded = useRef(false);

  function shouldStartLoad(request: NavigationRequest): boolean {
    if (!isHttpsUrl(request.url)) {
      // A blocked redirect raises no error, and would leave the view blank.
      if (!hasLoaded.current && (request.isTopFrame ?? request.url.startsWith('http:'))) onError();
      return false;
    }
    // iOS opens a followed link to another host in the app that claims it, but not a URL that is set as the source.
    if (request.isTopFrame && new URL(request.url).hostname !== new URL(sourceUrl).hostname) {
      setSourceUrl(request.url);
      return false;
    }
    return true;
  }

  return (
    <WebView
      source={{ uri: sourceUrl }}
      originWhitelist={ANY_ORIGIN}
      onShouldStartLoadWithRequest={shouldStartLoad}
      // Without this handler, Android gives a link with a new-window target to the browser.
      onOpenWindow={({ nativeEvent }) => {
        if (isHttpsUrl(nativeEvent.targetUrl)) setSourceUrl(nativeEvent.targetUrl);
      }}
      // On Android the library grants a page's scripts the camera, unprompted, once the app holds that permission.
      javaScriptEnabled={false}
      thirdPartyCookiesEnabled={false}
      // On iOS a link preview opens Safari, and a detected phone number opens the dialler.
      allowsLinkPreview={false}
      dataDetectorTypes={NO_DATA_DETECTORS}
      onLoad={() => {
        hasLoaded.current = true;
      }}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onError={onError}
      onHttpError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
