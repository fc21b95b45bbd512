/** The props of the two adapters that load a publisher's pages and pictures. Every `url` is https. */
export interface ArticleViewProps {
  url: string;
  /** Reports the share of the page that has loaded, from 0 to 1. */
  onProgress: (fraction: number) => void;
  /** May follow a progress of 1. */
  onError: () => void;
}

/** The picture covers its parent, and draws nothing until it has loaded. */
export interface RemotePictureProps {
  url: string;
}
