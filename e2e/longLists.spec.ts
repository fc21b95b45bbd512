/** Counts mounted rows instead of timing frames. The fake serves the lists, as the service caps news at 100. */
import { setPreviewSettings } from '../dev/testing/exportedPreview';
import { buildNewsItem, buildTimedLiveItem } from '../dev/testing/feedRecords';
import { MINIMAL_CONTENT } from '../dev/testing/minimalContent';
import { expect, getScreen, test } from './support/fixtures';

const MAX_MOUNTED_ROW_COUNT = 40;
const IDS = Array.from({ length: 2000 }, (_, index) => `row-${String(index + 1).padStart(4, '0')}`);

const copyForEachId = <Item>([record]: Item[]) => IDS.map((id) => ({ ...(record as Item), id, name: id }));

const LISTS = [
  { name: 'live', rowId: 'live-item', content: { liveItems: IDS.map((id) => buildTimedLiveItem(id)) } },
  { name: 'news', rowId: 'article-card', content: { news: IDS.map((id) => buildNewsItem(id)) } },
  { name: 'call-centre', rowId: 'directory-entry', content: { roads: copyForEachId(MINIMAL_CONTENT.roads) } },
  {
    name: 'related-apps',
    rowId: 'related-app',
    content: { relatedApps: copyForEachId(MINIMAL_CONTENT.relatedApps) },
  },
];

for (const { name, rowId, content } of LISTS) {
  test(`${name} scrolls to the last of 2,000 rows with few of them mounted`, async ({ page, context }) => {
    await setPreviewSettings(context, { fakeContent: { ...MINIMAL_CONTENT, ...content } });
    await page.goto(`/${name}`);
    const rows = getScreen(page, `${name}-screen`).getByTestId(rowId);
    await rows.getByText('row-0001').hover();

    // The list's height is an estimate that grows as rows are measured.
    await expect(async () => {
      await page.mouse.wheel(0, 1_000_000);
      await expect(rows.getByText('row-2000')).toBeInViewport({ timeout: 1000 });
    }).toPass();
    expect(await rows.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });
}
