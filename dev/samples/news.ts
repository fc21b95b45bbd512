/** Sample news. Each slug names an article and an image in dev/preview/public/samples. */
import { HOUR_MS } from '@lajur/core/formats';
import type { NewsItem } from '@lajur/core/schemas';
import { SAMPLE_ORIGIN } from './sampleUrls';

const TEMPLATES = [
  {
    slug: 'contraflow',
    title: 'Contraflow dan one way disiapkan untuk libur panjang',
    summary: 'Rekayasa lalu lintas dibuka bertahap mengikuti kepadatan. Kenali bedanya sebelum berangkat.',
    ageHours: 1,
    hasImage: true,
  },
  {
    slug: 'balance',
    title: 'Cek saldo kartu sebelum masuk gerbang tol',
    summary: 'Pada sistem tertutup, kartu yang dipakai saat masuk harus dipakai lagi saat keluar.',
    ageHours: 5,
    hasImage: true,
  },
  {
    slug: 'rain',
    title: 'Musim hujan: jaga jarak dan periksa ban',
    summary: 'Genangan tipis pun bisa membuat ban kehilangan cengkeraman pada kecepatan tinggi.',
    ageHours: 27,
    hasImage: true,
  },
  {
    slug: 'charging',
    title: 'Merencanakan pengisian daya di rest area',
    summary: 'Tidak semua rest area punya SPKLU. Tentukan tempat berhenti dan cadangannya dari rumah.',
    ageHours: 52,
    hasImage: true,
  },
  {
    slug: 'breakdown',
    title: 'Mogok di jalan tol? Sebutkan ruas, KM, dan arah',
    summary: 'Tiga keterangan ini membantu petugas menemukan Anda lebih cepat.',
    ageHours: 100,
    hasImage: false,
  },
];

export function createSampleNews(nowMs: number): NewsItem[] {
  return TEMPLATES.map(({ slug, title, summary, ageHours, hasImage }) => ({
    id: `sample.${slug}`,
    title: `[Contoh] ${title}`,
    summary,
    imageUrl: hasImage ? `${SAMPLE_ORIGIN}/${slug}.svg` : '',
    url: `${SAMPLE_ORIGIN}/${slug}.html`,
    publishedAt: new Date(nowMs - ageHours * HOUR_MS).toISOString(),
  }));
}
