/** The loading, never loaded, saved and empty state of each feed and directory screen, in both languages. */
import { screen, within } from '@testing-library/react-native';
import { advanceTime, launchApp } from '@/test/launchApp';
import { createTestDevice } from '@/test/testDevice';
import { buildForecasts, buildNewsItem, buildTimedLiveItem } from '../../dev/testing/feedRecords';

const STATE_TEXTS = {
  en: {
    loading: 'Loading…',
    neverLoaded: 'Connect once to load toll data',
    saved: /^Offline – showing saved data from/,
  },
  id: {
    loading: 'Memuat…',
    neverLoaded: 'Sambungkan ke internet sekali untuk memuat data tol',
    saved: /^Offline – menampilkan data tersimpan dari/,
  },
};

const SCREENS = [
  {
    name: 'live',
    url: '/live',
    dataText: 'saved-item',
    emptyContent: {},
    emptyTexts: { en: /^No reports as of \d/, id: /^Tidak ada laporan per \d/ },
  },
  {
    name: 'weather',
    url: '/weather?road=japek',
    dataText: /· Karawang$/,
    emptyContent: {},
    emptyTexts: { en: 'No forecast for this road yet', id: 'Belum ada prakiraan untuk ruas ini' },
  },
  {
    name: 'news',
    url: '/news',
    dataText: 'Title of opening',
    emptyContent: {},
    emptyTexts: { en: 'No news yet', id: 'Belum ada berita' },
  },
  {
    name: 'article',
    url: '/news/opening',
    dataText: 'Summary of opening',
    emptyContent: {},
    emptyTexts: { en: /no longer available/, id: /sudah tidak tersedia/ },
  },
  {
    name: 'call-centre',
    url: '/call-centre',
    dataText: 'Akses Tanjung Priok',
    emptyContent: { roads: [], operators: [] },
    emptyTexts: { en: 'No operator numbers yet', id: 'Belum ada nomor operator' },
  },
  {
    name: 'related-apps',
    url: '/related-apps',
    dataText: 'Travoy',
    emptyContent: { relatedApps: [] },
    emptyTexts: { en: 'No related apps yet', id: 'Belum ada aplikasi terkait' },
  },
];

describe.each(SCREENS)('$name', ({ name, url, dataText, emptyContent, emptyTexts }) => {
  const getScreen = () => within(screen.getByTestId(`${name}-screen`));

  describe.each(['en', 'id'])('in %s', (language) => {
    test('shows a skeleton during the first load', async () => {
      const device = createTestDevice();
      device.service.setFault({ delayMs: 5000 });
      await launchApp(device, url, language);
      expect(getScreen().getByLabelText(STATE_TEXTS[language].loading)).toBeVisible();
    });

    test('asks to connect when the service responds with 503 and nothing is saved', async () => {
      const device = createTestDevice();
      device.service.setFault({ status: 503 });
      await launchApp(device, url, language);
      expect(getScreen().getByText(STATE_TEXTS[language].neverLoaded)).toBeVisible();
    });

    test('shows saved data with its time after an offline restart', async () => {
      const device = createTestDevice({
        liveItems: [buildTimedLiveItem('saved-item')],
        news: [buildNewsItem('opening')],
        forecasts: buildForecasts(Date.now(), 8),
      });
      await launchApp(device, url, language);
      await advanceTime();
      screen.unmount();
      device.setConnected(false);
      await launchApp(device, url, language);
      expect(getScreen().getByText(STATE_TEXTS[language].saved)).toBeVisible();
      expect(getScreen().getByText(dataText)).toBeVisible();
    });

    test('explains an empty list', async () => {
      await launchApp(createTestDevice(emptyContent), url, language);
      expect(getScreen().getByText(emptyTexts[language])).toBeVisible();
    });
  });
});
