/** The props of the two adapters that load a publisher's pages and images. Every `url` is https. */
export interface ArticleViewProps {
  url: string;
  /** Reports the fraction of the page that has loaded, from 0 to 1. */
  onProgress: (fraction: number) => void;
  /** May follow a progress of 1. */
  onError: () => void;
}

/** The image covers its parent, and draws nothing until it has loaded. */
export interface RemoteImageProps {
  url: string;
}
