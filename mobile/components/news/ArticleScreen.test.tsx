import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, launchApp, restartApp, setConnected } from '@/test/launchApp';
import { createTestDevice } from '@/test/testDevice';
import { buildNewsItem } from '../../../dev/testing/feedRecords';

async function launchWithArticle(overrides = {}, url = '/news/opening') {
  const device = createTestDevice({ news: [buildNewsItem('opening', overrides)] });
  await launchApp(device, url);
  return device;
}

const queryArticleView = () => screen.queryByTestId('article-view');

describe('the list', () => {
  test('has the newest article first', async () => {
    const news = [buildNewsItem('older'), buildNewsItem('newer', { publishedAt: '2026-02-01T00:00:00Z' })];
    await launchApp(createTestDevice({ news }), '/news');
    expect(screen.getAllByTestId('article-card')[0]).toHaveTextContent(/Title of newer/);
  });

  test('opens a tapped article in the web view', async () => {
    await launchWithArticle({}, '/news');
    fireEvent.press(screen.getByText('Title of opening'));
    await advanceTime();
    expect(queryArticleView()).toHaveProp('url', 'https://www.news.example/opening');
  });

  test.each([
    ['https://news.example/a.jpg', 1],
    ['file:///data/photo.jpg', 0],
    ['http://news.example/a.jpg', 0],
  ])('for the image URL %s loads %i images', async (imageUrl, expectedCount) => {
    await launchWithArticle({ imageUrl }, '/news');
    expect(screen.queryAllByTestId('remote-image', { includeHiddenElements: true })).toHaveLength(
      expectedCount,
    );
  });
});

test('shows the summary until the page is readable', async () => {
  await launchWithArticle();
  fireEvent(queryArticleView(), 'progress', 0.1);
  expect(screen.getByText('Summary of opening')).toBeVisible();
  fireEvent(queryArticleView(), 'progress', 0.6);
  expect(screen.queryByText('Summary of opening')).toBeNull();
});

test('falls back to the title and summary when the page fails', async () => {
  await launchWithArticle();
  fireEvent(queryArticleView(), 'progress', 1);
  fireEvent(queryArticleView(), 'error');
  expect(screen.getByTestId('article-screen')).toHaveTextContent(
    /Title of opening.*Summary of opening.*could not be loaded/,
  );
});

test('times out on a page that does not respond', async () => {
  await launchWithArticle();
  await advanceTime(10_000);
  expect(screen.getByText('The full article could not be loaded.')).toBeVisible();
});

test('does not time out on a readable page that is still loading', async () => {
  await launchWithArticle();
  fireEvent(queryArticleView(), 'progress', 0.6);
  await advanceTime(20_000);
  expect(queryArticleView()).toBeVisible();
});

test('keeps a loaded page when the signal is lost', async () => {
  const device = await launchWithArticle();
  fireEvent(queryArticleView(), 'progress', 1);
  await setConnected(device, false);
  expect(queryArticleView()).toBeVisible();
});

describe('offline', () => {
  beforeEach(async () => {
    const device = await launchWithArticle({}, '/news');
    await setConnected(device, false);
    await restartApp(device, '/news/opening');
  });

  test('shows the saved title and summary', () => {
    expect(screen.getByTestId('article-screen')).toHaveTextContent(
      /Title of opening.*Summary of opening.*needs a signal/,
    );
  });

  test('a retry loads the page, since the reported network state can be stale', () => {
    fireEvent.press(screen.getByText('Try again'));
    expect(queryArticleView()).toBeVisible();
  });
});

test.each([
  'javascript:alert(1)',
  'intent://scan#Intent;end',
  'http://news.example/',
  ' https://news.example/',
])('opens nothing for the URL "%s"', async (url) => {
  const device = await launchWithArticle({ url });
  expect(screen.getByText(/address is not secure/)).toBeVisible();
  expect(queryArticleView()).toBeNull();
  expect(device.externalApps.openUrl).not.toHaveBeenCalled();
});

test('shares the title and URL', async () => {
  const device = await launchWithArticle();
  fireEvent.press(screen.getByLabelText('Share article'));
  expect(device.externalApps.shareText).toHaveBeenCalledWith(
    'Title of opening\nhttps://www.news.example/opening',
  );
});

test('navigates from a removed article to the list', async () => {
  await launchWithArticle({}, '/news/removed');
  fireEvent.press(screen.getByText('See other news'));
  await advanceTime();
  expect(screen.getByText('Title of opening')).toBeVisible();
});
